/**
 * Usual ranges and urgent-care thresholds, in mmHg, bpm, °C, mg/dL and %. They are model-labelled,
 * and no clinician has reviewed them.
 * @typedef {'urgentLow' | 'low' | 'inRange' | 'high' | 'urgentHigh'} Assessment
 */
import { calculateAge, toPakistanDate } from '@/utils/dates';

import { convertUnit } from './units';

const ADULT_AGE_YEARS = 18;
const YOUNG_INFANT_AGE_MONTHS = 3;

/** Each rule lists its conditions by priority. */
const ADULT_RULES = {
  bp: ({ value, diastolic }) => ({
    urgentHigh: value >= 180 || diastolic >= 120,
    urgentLow: value < 80,
    high: value >= 140 || diastolic >= 90,
    low: value < 90 || diastolic < 60,
    inRange: true,
  }),
  hr: ({ value }) => ({
    urgentHigh: value > 130,
    urgentLow: value <= 40,
    high: value > 100,
    low: value < 60,
    inRange: true,
  }),
  temp: ({ value }) => ({
    urgentHigh: value >= 39.5,
    urgentLow: value <= 35,
    high: value >= 38,
    low: value < 36.1,
    inRange: true,
  }),
  glucose: ({ value, isFasting }) => ({
    urgentHigh: value >= 300,
    urgentLow: value < 54,
    high: value >= (isFasting ? 100 : 140),
    low: value < 70,
    inRange: true,
  }),
  spo2: ({ value }) => ({ urgentLow: value <= 91, low: value < 95, inRange: true }),
};

/** A child's usual ranges depend on age, so a child's reading is only checked for danger signs. */
const CHILD_RULES = {
  temp: ({ value }, age) => ({
    urgentHigh: value >= (age.months < YOUNG_INFANT_AGE_MONTHS ? 38 : 40),
    urgentLow: value < 35,
  }),
  glucose: ({ value }) => ({ urgentLow: value < 45 }),
  spo2: ({ value }) => ({ urgentLow: value < 90 }),
};

export function isChild(dob, onDate) {
  return calculateAge(dob, onDate).years < ADULT_AGE_YEARS;
}

/** @returns {Assessment | null} Null when no range applies, or when `dob` is unknown. */
export function assessVital(vital, dob) {
  if (!dob) return null;
  const date = toPakistanDate(vital.takenAt);
  const applyRule = (isChild(dob, date) ? CHILD_RULES : ADULT_RULES)[vital.type];
  const reading = { ...vital, value: convertUnit(vital.value, vital.unit) };
  const conditions = applyRule?.(reading, calculateAge(dob, date)) ?? {};
  return Object.keys(conditions).find((assessment) => conditions[assessment]) ?? null;
}

export function isUrgent(assessment) {
  return assessment === 'urgentLow' || assessment === 'urgentHigh';
}
