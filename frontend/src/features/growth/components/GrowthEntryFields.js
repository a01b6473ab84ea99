import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField, Field, NumberField, Row, SegmentedControl } from '@/components';
import { countDaysBetween, getToday } from '@/utils/dates';

import { getStandardPosition } from '../growthPoints';

const POSITIONS = ['lying', 'standing'];

export function GrowthEntryFields({ form, dob }) {
  const { t } = useTranslation('growth');
  const date = useWatch({ control: form.control, name: 'date' });
  const { field: position } = useController({ control: form.control, name: 'position' });
  return (
    <>
      <DateTimeField
        form={form}
        name="date"
        label={t('fields.date')}
        minimumDate={dob}
        maximumDate={getToday()}
      />
      <Row align="flex-start">
        <NumberField
          form={form}
          name="weightKg"
          label={t('indicators.weight')}
          unit="kg"
          nextField="heightCm"
          fill
        />
        <NumberField
          form={form}
          name="heightCm"
          label={t('indicators.height')}
          unit="cm"
          nextField="headCm"
          dependentField="weightKg"
          fill
        />
      </Row>
      <Field label={t('fields.position')}>
        <SegmentedControl
          label={t('fields.position')}
          options={POSITIONS.map((value) => ({ value, label: t(`positions.${value}`) }))}
          value={position.value ?? getStandardPosition(countDaysBetween(dob, date))}
          onChange={position.onChange}
        />
      </Field>
      <NumberField
        form={form}
        name="headCm"
        label={t('fields.head')}
        hint={t('fields.headHint')}
        unit="cm"
        dependentField="weightKg"
        returnKeyType="done"
      />
    </>
  );
}
