import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  ChipGroupField,
  Field,
  NumberField,
  SelectField,
  TextField,
} from '@/components';
import { formatWeekday } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';

import {
  findPresetName,
  parseFrequencyText,
  SCHEDULE_PRESETS,
  SCHEDULE_TYPES,
} from '../doseSchedule';
import {
  createPresetValues,
  createScheduleValues,
  getAmountPerDose,
  hasScheduleField,
  toDoseSchedule,
} from '../medicationForm';
import { DoseAmountsField } from './DoseAmountsField';

const CUSTOM_OPTION = 'custom';
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Presets and typed shorthand, and the structured schedule that they fill. */
export function ScheduleFields({ form, namePrefix }) {
  const { t } = useTranslation('medications');
  const isDoctor = useCurrentUser().role === 'doctor';
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const getName = (field) => `${namePrefix}${field}`;
  const [scheduleType, amounts, frequency, doseUnit] = useWatch({
    control: form.control,
    name: ['scheduleType', 'amounts', 'frequency', 'doseUnit'].map(getName),
    // Names match by prefix otherwise, and `dose` is a prefix of `doseUnit`.
    exact: true,
  });
  // A removed item of a field array renders once more, without values.
  if (!amounts) return null;

  const presetName = findPresetName(toDoseSchedule({ scheduleType, amounts, weekdays: [] }));
  const isCustom = hasChosenCustom || ![null, 'daily', 'as_needed'].includes(scheduleType);
  const hasField = (field) => hasScheduleField(scheduleType, field);
  const amountLabel = t(`fields.amountPerDose.${doseUnit}`);
  const presetOptions = Object.keys(SCHEDULE_PRESETS).map((name) => ({
    value: name,
    label: isDoctor ? name : t(`presets.${name}`),
  }));

  function getValues() {
    return namePrefix ? form.getValues(namePrefix.replace(/\.$/, '')) : form.getValues();
  }

  function setValues(values) {
    for (const [field, value] of Object.entries(values)) {
      form.setValue(getName(field), value, { shouldDirty: true });
      form.clearErrors(getName(field));
    }
    // A conflict with the schedule is shown under the dose.
    if (form.getFieldState(getName('dose')).error?.type === 'matchesSchedule')
      form.clearErrors(getName('dose'));
  }

  function selectPreset(name) {
    setHasChosenCustom(name === CUSTOM_OPTION);
    if (name === CUSTOM_OPTION || name === presetName) return;
    setValues(createPresetValues(name, getValues()));
  }

  function selectScheduleType(type) {
    const amount = String(getAmountPerDose(getValues()));
    const scheduleValues = type ? { scheduleType: type, amount } : createScheduleValues(null);
    setValues({ ...scheduleValues, frequency: '' });
  }

  function changeFrequencyText(text) {
    setValues({ ...createScheduleValues(parseFrequencyText(text)), frequency: text });
  }

  function inferScheduleType(typedAmounts) {
    if (scheduleType && scheduleType !== 'daily') return;
    selectScheduleType(Object.values(typedAmounts).some(Boolean) ? 'daily' : null);
  }

  return (
    <>
      <Field label={t('fields.frequency')}>
        <ChipGroup
          label={t('fields.frequency')}
          options={[...presetOptions, { value: CUSTOM_OPTION, label: t('presets.custom') }]}
          value={isCustom ? CUSTOM_OPTION : presetName}
          onChange={selectPreset}
        />
      </Field>
      {isCustom && (
        <SelectField
          form={form}
          name={getName('scheduleType')}
          label={t('fields.scheduleType')}
          placeholder={t('scheduleTypes.none')}
          options={SCHEDULE_TYPES.map((value) => ({ value, label: t(`scheduleTypes.${value}`) }))}
          onChange={selectScheduleType}
        />
      )}
      {hasField('weekdays') && (
        <ChipGroupField
          form={form}
          name={getName('weekdays')}
          label={t('fields.weekdays')}
          options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'short') }))}
        />
      )}
      {['intervalDays', 'intervalHours'].filter(hasField).map((field) => (
        <NumberField
          key={field}
          form={form}
          name={getName(field)}
          label={t(`fields.${field}`)}
          inputMode="numeric"
        />
      ))}
      {hasField('amount') ? (
        <NumberField form={form} name={getName('amount')} label={amountLabel} />
      ) : (
        <DoseAmountsField
          form={form}
          name={getName('amounts')}
          label={amountLabel}
          onEdit={inferScheduleType}
        />
      )}
      {(!scheduleType || Boolean(frequency)) && (
        <TextField
          form={form}
          name={getName('frequency')}
          label={t('fields.frequencyText')}
          placeholder={t('fields.frequencyPlaceholder')}
          hint={scheduleType ? undefined : t('fields.frequencyHint')}
          autoCorrect={false}
          onChangeText={changeFrequencyText}
        />
      )}
    </>
  );
}
