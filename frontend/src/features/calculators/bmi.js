import { roundToOneDecimal } from '@/features/vitals/units';

const NORMAL_CATEGORY = { name: 'normal', min: 18.5, max: 24.9, tone: 'success' };

/** The bounds are inclusive, and apply to a value with one decimal. */
export const BMI_CATEGORIES = [
  { name: 'under', min: 0, max: 18.4, tone: 'info' },
  NORMAL_CATEGORY,
  { name: 'over', min: 25, max: 29.9, tone: 'warning' },
  { name: 'obese', min: 30, max: Infinity, tone: 'danger' },
];

export function calculateBmi(heightCm, weightKg) {
  return weightKg / (heightCm / 100) ** 2;
}

/** Rounds before it classifies, so that the category always agrees with the number shown. */
export function assessBmi({ heightCm, weightKg, isAdult }) {
  const bmi = roundToOneDecimal(calculateBmi(heightCm, weightKg));
  return { bmi, category: isAdult ? BMI_CATEGORIES.find(({ max }) => bmi <= max) : null };
}

export function calculateNormalWeightRange(heightCm) {
  const toWeightKg = (bmi) => roundToOneDecimal(bmi * (heightCm / 100) ** 2);
  return { min: toWeightKg(NORMAL_CATEGORY.min), max: toWeightKg(NORMAL_CATEGORY.max) };
}
