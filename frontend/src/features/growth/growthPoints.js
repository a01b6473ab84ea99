import { calculateBmi } from '@/features/calculators/bmi';
import { calculateAge, countDaysBetween } from '@/utils/dates';

import { calculateZScore } from './zScores';

const MAX_CHARTED_AGE_MONTHS = 228;
const FIRST_STANDING_AGE_DAYS = 274;
const LAST_LYING_AGE_DAYS = 730;
const LAST_PRESCHOOL_AGE_DAYS = 1826;
const LYING_EXCESS_CM = 0.7;

/** A score outside these limits is more likely a measuring or typing error. */
const PLAUSIBLE_Z_LIMITS = { weight: [-6, 5], height: [-6, 6], head: [-5, 5], bmi: [-5, 5] };

export const INDICATOR_UNITS = { weight: 'kg', height: 'cm', head: 'cm', bmi: 'kg/m²' };

export function isOfChartedAge({ dob }) {
  return calculateAge(dob).months <= MAX_CHARTED_AGE_MONTHS;
}

/** The position that WHO's curves assume. */
export function getStandardPosition(ageDays) {
  return ageDays <= LAST_LYING_AGE_DAYS ? 'lying' : 'standing';
}

function standardizeHeight({ heightCm, position }, ageDays) {
  // WHO treats "standing" before nine months as a recording error.
  if (ageDays < FIRST_STANDING_AGE_DAYS) return heightCm;
  if (!heightCm || !position || position === getStandardPosition(ageDays)) return heightCm;
  return position === 'standing' ? heightCm + LYING_EXCESS_CM : heightCm - LYING_EXCESS_CM;
}

function readMeasurements(entry, ageDays) {
  const { weightKg: weight, headCm: head } = entry;
  const height = standardizeHeight(entry, ageDays);
  return { weight, height, head, bmi: weight && height && calculateBmi(height, weight) };
}

/** A point for each entry that has the measurement, by age. `z` is null outside WHO's curves. */
export function listGrowthPoints(entries, { dob, sex }, indicator) {
  return entries
    .flatMap((entry) => {
      const ageDays = countDaysBetween(dob, entry.date);
      const value = readMeasurements(entry, ageDays)[indicator];
      // A corrected birth date can leave an entry before it.
      if (!value || ageDays < 0) return [];
      const z = calculateZScore({ indicator, sex, ageDays }, value);
      return { entry, indicator, ageDays, value, z };
    })
    .sort((first, second) => first.ageDays - second.ageDays);
}

/** @returns {'notCovered' | 'implausible' | 'farBelow' | 'below' | 'usual' | 'above' | 'farAbove'} */
export function assessGrowthPoint({ indicator, ageDays, z }) {
  if (z === null) return 'notCovered';
  const [min, max] = PLAUSIBLE_Z_LIMITS[indicator];
  if (z < min || z > max) return 'implausible';
  if (z < -3) return 'farBelow';
  if (z < -2) return 'below';
  // WHO's upper BMI cut-offs are one SD lower from the age of five.
  const upperLimit = indicator === 'bmi' && ageDays > LAST_PRESCHOOL_AGE_DAYS ? 1 : 2;
  if (z > upperLimit + 1) return 'farAbove';
  return z > upperLimit ? 'above' : 'usual';
}
