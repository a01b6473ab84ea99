import { numberSchema, yup } from '@/utils/schemas';

import { INCHES_PER_FOOT } from './units';
import { formatUnit } from './vitalTypes';

const FEET_LIMITS = [1, 8];

/** A typed number whose error names its limits and unit. */
export function createMeasurementSchema([min, max], unit) {
  const message = { key: 'vitals:validation.range', values: { min, max, unit: formatUnit(unit) } };
  return numberSchema.min(min, message).max(max, message);
}

export const feetSchema = createMeasurementSchema(FEET_LIMITS, 'ft')
  .integer('vitals:validation.wholeFeet')
  .required();
export const inchesSchema = numberSchema
  .min(0)
  .lessThan(INCHES_PER_FOOT, 'vitals:validation.inches');

export const ignoredSchema = yup.mixed().nullable().strip();

/** `schema` while the sibling field `name` equals `value`. Otherwise the field is ignored. */
export function createConditionalSchema(name, value, schema) {
  return yup.mixed().when(name, ([actual]) => (actual === value ? schema : ignoredSchema));
}
