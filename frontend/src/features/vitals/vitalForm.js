import { usePreferences } from '@/services/preferences';
import { getNow } from '@/utils/clock';
import { MINUTE_MS, toInstant, toPakistanDate, toPakistanTime } from '@/utils/dates';
import { yup } from '@/utils/schemas';

import {
  createConditionalSchema,
  createMeasurementSchema,
  feetSchema,
  ignoredSchema,
  inchesSchema,
} from './measurementSchemas';
import { splitInches, toTotalInches } from './units';
import { getPreferredUnit } from './vitalTypes';

/** What is physically possible. The server applies the same limits. */
export const LIMITS_BY_UNIT = {
  mmHg: [40, 300],
  bpm: [20, 300],
  C: [25, 45],
  F: [77, 113],
  kg: [0.3, 500],
  cm: [20, 275],
  'mg/dL': [10, 1500],
  'mmol/L': [0.6, 83],
  '%': [30, 100],
};
const DIASTOLIC_LIMITS = [20, 200];

const diastolicSchema = createMeasurementSchema(DIASTOLIC_LIMITS, 'mmHg')
  .required()
  .test(
    'belowSystolic',
    'errors:diastolic_not_lower',
    (diastolic, { parent }) => !parent.value || !diastolic || diastolic < parent.value,
  );

function isPastTime(time, { parent }) {
  return !parent.date || !time || new Date(toInstant(parent.date, time)) - getNow() < MINUTE_MS;
}

export const vitalSchema = yup.object({
  type: yup.string().required(),
  unit: yup.string().required(),
  value: yup
    .mixed()
    .when('unit', ([unit]) =>
      unit in LIMITS_BY_UNIT
        ? createMeasurementSchema(LIMITS_BY_UNIT[unit], unit).required()
        : ignoredSchema,
    ),
  diastolic: createConditionalSchema('unit', 'mmHg', diastolicSchema),
  feet: createConditionalSchema('unit', 'in', feetSchema),
  inches: createConditionalSchema('unit', 'in', inchesSchema),
  isFasting: createConditionalSchema('type', 'glucose', yup.boolean()),
  date: yup.string().required(),
  time: yup.string().required().test('past', 'vitals:validation.futureTime', isPastTime),
});

/** `vital` is a saved reading, or only `{ type }` for a new one. */
export function getVitalFormValues(vital) {
  const { type = 'bp', value = '', diastolic, isFasting = false, takenAt = getNow() } = vital ?? {};
  const unit = vital?.unit ?? getPreferredUnit(type, usePreferences.getState());
  const { feet = '', inches = '' } = unit === 'in' && value ? splitInches(value) : {};
  return {
    type,
    unit,
    value: unit === 'in' ? '' : String(value),
    diastolic: String(diastolic ?? ''),
    feet: String(feet),
    inches: String(inches),
    isFasting,
    date: toPakistanDate(takenAt),
    time: toPakistanTime(takenAt),
  };
}

/** @returns {import('@/services/apiTypes').VitalDetails} */
export function toVitalRequest({
  type,
  unit,
  value,
  diastolic,
  feet,
  inches,
  isFasting,
  date,
  time,
}) {
  return {
    type,
    unit,
    value: unit === 'in' ? toTotalInches({ feet, inches }) : value,
    diastolic,
    isFasting,
    takenAt: toInstant(date, time),
  };
}
