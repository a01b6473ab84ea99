import MapPin from 'lucide-react-native/icons/map-pin';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, Field, Row, Select, Sheet, Stack } from '@/components';
import { formatMoney } from '@/i18n/format';

import { listCityOptions, listModeOptions, MODE_ICONS } from '../labels';

export const NO_FILTERS = { mode: null, city: null, gender: null, maxFee: null };

const GENDERS = ['female', 'male'];
const FEE_LIMITS = [1000, 1500, 2000, 3000, 5000];

export function DoctorFilterSheet({ isOpen, onClose, filters, onChange }) {
  const { t } = useTranslation('doctors');
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const genderOptions = GENDERS.map((value) => ({ value, label: t(`common:sexes.${value}`) }));
  const feeOptions = FEE_LIMITS.map((value) => ({
    value,
    label: t('filters.upTo', { fee: formatMoney(value) }),
  }));

  return (
    <Sheet
      title={t('filters.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Row gap="sm" align="stretch" wrap>
          <Button
            fill
            variant="neutral"
            label={t('filters.clear')}
            onPress={() => onChange(NO_FILTERS)}
          />
          <Button fill label={t('filters.apply')} onPress={onClose} />
        </Row>
      }
    >
      <Stack gap="lg">
        <Select
          label={t('filters.mode')}
          icon={MODE_ICONS[filters.mode] ?? Stethoscope}
          placeholder={t('filters.any')}
          options={listModeOptions()}
          {...bindFilter('mode')}
        />
        <Select
          label={t('fields.city')}
          icon={MapPin}
          placeholder={t('filters.anyCity')}
          options={listCityOptions()}
          {...bindFilter('city')}
        />
        <FilterChips
          label={t('filters.gender')}
          options={genderOptions}
          {...bindFilter('gender')}
        />
        <FilterChips label={t('filters.maxFee')} options={feeOptions} {...bindFilter('maxFee')} />
      </Stack>
    </Sheet>
  );
}

function FilterChips({ label, options, value, onChange }) {
  const { t } = useTranslation('doctors');
  const anyOption = { value: null, label: t('filters.any') };
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={[anyOption, ...options]}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
