import { useTranslation } from 'react-i18next';

import { SelectField, Stack, TextField } from '@/components';
import { DrugNameField } from '@/features/drugs/components/DrugNameField';
import { isolateText } from '@/i18n';

import { DOSE_UNITS, MEAL_TIMINGS } from '../doseSchedule';
import { CourseDateFields } from './CourseDateFields';
import { FieldRow } from './FieldRow';
import { ScheduleFields } from './ScheduleFields';

/**
 * The fields of one medication, whose values come from `createMedicationValues`.
 * @param {object} props
 * @param {string} [props.namePrefix] The medication's path in `form`, such as `items.0.`.
 * @param {import('react').ReactNode} [props.drugAlerts] Shown below the drug name.
 */
export function MedicationFields({ form, namePrefix = '', drugAlerts }) {
  const { t } = useTranslation('medications');

  // `dependentField` would also report the empty dose of an item that was added after a submit.
  function revalidateDoseErrors() {
    const invalidNames = [`${namePrefix}dose`, `${namePrefix}doseUnit`].filter(
      (name) => form.getFieldState(name).invalid,
    );
    if (invalidNames.length > 0) form.trigger(invalidNames);
  }

  return (
    <Stack>
      <DrugNameField
        form={form}
        name={`${namePrefix}drug`}
        nextField={`${namePrefix}dose`}
        onEdit={revalidateDoseErrors}
      />
      {drugAlerts}
      <FieldRow minFieldWidth={120}>
        <TextField
          form={form}
          name={`${namePrefix}dose`}
          dependentField={`${namePrefix}doseUnit`}
          label={t('fields.dose')}
          placeholder={isolateText(t('fields.example', { value: '500 mg' }))}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SelectField
          form={form}
          name={`${namePrefix}doseUnit`}
          label={t('fields.doseUnit')}
          options={DOSE_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        />
      </FieldRow>
      <ScheduleFields form={form} namePrefix={namePrefix} />
      <SelectField
        form={form}
        name={`${namePrefix}mealTiming`}
        label={t('fields.mealTiming')}
        placeholder={t('mealTimings.none')}
        options={MEAL_TIMINGS.map((value) => ({ value, label: t(`mealTimings.${value}`) }))}
      />
      <CourseDateFields form={form} namePrefix={namePrefix} />
      <TextField
        form={form}
        name={`${namePrefix}directions`}
        label={t('fields.directions')}
        placeholder={t('common:fields.optional')}
        multiline
      />
    </Stack>
  );
}
