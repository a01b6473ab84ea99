/** The values, rules and request of the medication fields, wherever a form includes them. */
import { MAX_DRUG_NAME_LENGTH } from '@/features/drugs/drugNames';
import { getToday } from '@/utils/dates';
import { createTextSchema, numberSchema, yup } from '@/utils/schemas';

import {
  createPresetSchedule,
  DAY_PERIODS,
  listDoseAmounts,
  parseDoseAmount,
  toFrequencyText,
} from './doseSchedule';
import { hasStrengthConflict, hasUnitConflict, parseCountedDose } from './doseText';

const MAX_DOSE_AMOUNT = 500;

const FIELDS_BY_SCHEDULE_TYPE = {
  daily: ['amounts'],
  weekdays: ['weekdays', 'amounts'],
  every_n_days: ['intervalDays', 'amounts'],
  every_n_hours: ['intervalHours', 'amount'],
  as_needed: ['amount'],
};

export function hasScheduleField(scheduleType, fieldName) {
  return FIELDS_BY_SCHEDULE_TYPE[scheduleType]?.includes(fieldName) ?? false;
}

export function isValidAmount(typedAmount) {
  const amount = parseDoseAmount(typedAmount);
  return amount >= 0 && amount <= MAX_DOSE_AMOUNT && Number(amount.toFixed(2)) === amount;
}

/** Applies `schema` only while the chosen schedule type shows the field. */
function createScheduleFieldSchema(fieldName, schema) {
  const hiddenFieldSchema = yup.mixed().nullable();
  return hiddenFieldSchema.when('scheduleType', ([scheduleType]) =>
    hasScheduleField(scheduleType, fieldName) ? schema : hiddenFieldSchema,
  );
}

const amountSchema = yup
  .mixed()
  .test(
    'isValid',
    'medications:validation.amount',
    (amount) => isValidAmount(amount) && parseDoseAmount(amount) > 0,
  );

const amountsSchema = yup.mixed().test('isValid', (amounts, { createError }) => {
  const typedAmounts = Object.values(amounts);
  if (!typedAmounts.every(isValidAmount))
    return createError({ message: 'medications:validation.amount' });
  const hasDose = typedAmounts.some((amount) => parseDoseAmount(amount) > 0);
  return hasDose || createError({ message: 'medications:validation.noDose' });
});

const intervalSchema = numberSchema.required().integer();

function hasAmountConflict(values) {
  const countedDose = parseCountedDose(values.dose);
  if (!countedDose) return false;
  return listDoseAmounts(toDoseSchedule(values)).some((amount) => amount !== countedDose.amount);
}

const doseSchema = createTextSchema(100)
  .test(
    'matchesName',
    'medications:validation.strengthConflict',
    (_, { parent }) => !hasStrengthConflict(parent),
  )
  .test(
    'matchesSchedule',
    'medications:validation.amountConflict',
    (_, { parent }) => !hasAmountConflict(parent),
  );

const doseUnitSchema = yup
  .string()
  .required()
  .test(
    'matchesText',
    'medications:validation.unitConflict',
    (_, { parent }) => !hasUnitConflict(parent),
  );

export const medicationSchema = yup.object({
  drug: createTextSchema(MAX_DRUG_NAME_LENGTH).required(),
  dose: doseSchema,
  frequency: createTextSchema(100),
  directions: createTextSchema(2000),
  startDate: yup.string().required(),
  stopDate: yup
    .string()
    .nullable()
    .test(
      'isNotBeforeStart',
      'medications:validation.stopBeforeStart',
      (stopDate, { parent }) => !stopDate || stopDate >= parent.startDate,
    ),
  // Without a schedule or a quantity, the unit is never shown.
  doseUnit: yup
    .string()
    .when('scheduleType', ([scheduleType], schema) => (scheduleType ? doseUnitSchema : schema)),
  mealTiming: yup.string().nullable(),
  scheduleType: yup.string().nullable(),
  amounts: createScheduleFieldSchema('amounts', amountsSchema),
  amount: createScheduleFieldSchema('amount', amountSchema),
  weekdays: createScheduleFieldSchema('weekdays', yup.array().min(1)),
  intervalDays: createScheduleFieldSchema('intervalDays', intervalSchema.min(2).max(365)),
  intervalHours: createScheduleFieldSchema('intervalHours', intervalSchema.min(1).max(72)),
});

/** A patient may not know a dose or a frequency, but a pharmacy cannot dispense without them. */
export const prescribedMedicationSchema = medicationSchema.shape({
  dose: doseSchema.required(),
  doseUnit: doseUnitSchema,
  frequency: createTextSchema(100).when('scheduleType', ([scheduleType], schema) =>
    scheduleType ? schema : schema.required('medications:validation.noFrequency'),
  ),
});

/** The form values that show `schedule`, which may be null. Numbers are held as typed text. */
export function createScheduleValues(schedule) {
  const amounts = DAY_PERIODS.map((period) => [period, String(schedule?.amounts?.[period] || '')]);
  return {
    scheduleType: schedule?.type ?? null,
    amounts: Object.fromEntries(amounts),
    amount: String(schedule?.amount ?? 1),
    weekdays: schedule?.weekdays ?? [],
    intervalDays: String(schedule?.intervalDays ?? ''),
    intervalHours: String(schedule?.intervalHours ?? ''),
  };
}

/** @param {Partial<import('@/services/apiTypes').MedicationDetails>} [medication] */
export function createMedicationValues(medication = {}) {
  return {
    drug: medication.drug ?? '',
    dose: medication.dose ?? '',
    frequency: medication.schedule ? '' : (medication.frequency ?? ''),
    directions: medication.directions ?? '',
    startDate: medication.startDate ?? getToday(),
    stopDate: medication.stopDate ?? null,
    doseUnit: medication.doseUnit ?? 'tablet',
    mealTiming: medication.mealTiming ?? null,
    ...createScheduleValues(medication.schedule),
  };
}

export function toDoseSchedule(values) {
  if (!values.scheduleType) return null;
  const amounts = DAY_PERIODS.map((period) => [period, parseDoseAmount(values.amounts[period])]);
  const parsedValues = {
    amounts: Object.fromEntries(amounts),
    amount: parseDoseAmount(values.amount),
    weekdays: [...values.weekdays].sort(),
    intervalDays: parseDoseAmount(values.intervalDays),
    intervalHours: parseDoseAmount(values.intervalHours),
  };
  const fields = FIELDS_BY_SCHEDULE_TYPE[values.scheduleType].map((name) => [
    name,
    parsedValues[name],
  ]);
  return { type: values.scheduleType, ...Object.fromEntries(fields) };
}

/** The amount for a new schedule. Of unequal amounts it is the lowest, so that no dose rises. */
export function getAmountPerDose(values) {
  const amounts = listDoseAmounts(toDoseSchedule(values));
  return parseCountedDose(values.dose)?.amount ?? (amounts.length > 0 ? Math.min(...amounts) : 1);
}

/** The values that the preset `name` changes. It sets how often, and keeps how much. */
export function createPresetValues(name, values) {
  return {
    ...createScheduleValues(createPresetSchedule(name, getAmountPerDose(values))),
    doseUnit: parseCountedDose(values.dose)?.doseUnit ?? values.doseUnit,
    frequency: '',
  };
}

/** @returns {import('@/services/apiTypes').MedicationDetails} */
export function toMedicationRequest(values) {
  const { drug, dose, directions, startDate, stopDate, doseUnit, mealTiming } = values;
  const schedule = toDoseSchedule(values);
  // Derived from the schedule, so that the two can never contradict each other.
  const frequency = schedule ? toFrequencyText(schedule) : values.frequency;
  return { drug, dose, frequency, directions, startDate, stopDate, schedule, doseUnit, mealTiming };
}
