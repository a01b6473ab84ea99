import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChipGroupField,
  DateTimeField,
  IconButton,
  ListItem,
  Row,
  Stack,
} from '@/components';
import { listModeOptions } from '@/features/doctors/labels';
import { SLOT_MODES } from '@/features/doctors/visitModes';
import { useTheme } from '@/theme';

import { formatPeriod } from '../formatSchedule';
import { countSlots, isOvernight } from '../weeklyHours';

const DURATION_OPTIONS = [10, 15, 20, 30, 45, 60].map((value) => ({ value, label: String(value) }));

export function PeriodFields({ form, index, onRemove }) {
  const { t } = useTranslation('schedules');
  const { isLargeText } = useTheme();
  const TimeFields = isLargeText ? Stack : Row;
  const period = useWatch({ control: form.control, name: `periods.${index}` });
  const bindField = (name) => ({
    form,
    name: `periods.${index}.${name}`,
    label: t(`editor.${name}`),
  });
  // The form drops a removed period's values one render before its fields.
  if (!period) return null;

  return (
    <Card role="group" aria-label={formatPeriod(period)}>
      <ListItem
        isFlush
        icon={isOvernight(period) ? Moon : Clock}
        tone={isOvernight(period) ? 'accent' : 'primary'}
        title={t('editor.slotCount', { count: countSlots(period) })}
        subtitle={isOvernight(period) && t('editor.overnight')}
        trailing={
          <IconButton
            icon={Trash}
            label={t('editor.remove', { period: formatPeriod(period) })}
            onPress={onRemove}
          />
        }
      />
      <TimeFields gap="sm" align="stretch">
        <DateTimeField {...bindField('startTime')} mode="time" fill={!isLargeText} />
        <DateTimeField {...bindField('endTime')} mode="time" fill={!isLargeText} />
      </TimeFields>
      <ChipGroupField {...bindField('modes')} options={listModeOptions(SLOT_MODES)} />
      <ChipGroupField {...bindField('durationMin')} options={DURATION_OPTIONS} />
    </Card>
  );
}
