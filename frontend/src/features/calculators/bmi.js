import { convertUnit, roundToOneDecimal, toTotalInches } from '@/features/vitals/units';
import {
  applyWhen,
  createMeasurementSchema,
  feetSchema,
  inchesSchema,
} from '@/features/vitals/vitalForm';
import { yup } from '@/utils/schemas';

const MIN_HEIGHT_CM = 50;
const MAX_HEIGHT_CM = 250;
const WEIGHT_LIMITS_KG = [2, 300];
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

/** `values` are parsed by `bmiSchema`. */
export function readHeightCm(values) {
  return values.unit === 'in' ? convertUnit(toTotalInches(values), 'in') : values.heightCm;
}

function isHeightWithinLimits(feet, { parent }) {
  const heightCm = readHeightCm({ ...parent, feet });
  // An empty or unreadable field has an error of its own.
  return (
    !feet || Number.isNaN(heightCm) || (heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM)
  );
}

export const bmiSchema = yup.object({
  isAdult: yup.boolean().required(),
  unit: yup.string().required(),
  heightCm: applyWhen(
    'unit',
    'cm',
    createMeasurementSchema([MIN_HEIGHT_CM, MAX_HEIGHT_CM], 'cm').required(),
  ),
  feet: applyWhen(
    'unit',
    'in',
    feetSchema.test('height', 'calculators:validation.height', isHeightWithinLimits),
  ),
  inches: applyWhen('unit', 'in', inchesSchema),
  weightKg: createMeasurementSchema(WEIGHT_LIMITS_KG, 'kg').required(),
});
