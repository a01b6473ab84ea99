import {
  createConditionalSchema,
  createMeasurementSchema,
  feetSchema,
  inchesSchema,
} from '@/features/vitals/measurementSchemas';
import { convertUnit, toTotalInches } from '@/features/vitals/units';
import { getVitalFormValues } from '@/features/vitals/vitalForm';
import { yup } from '@/utils/schemas';

const MIN_HEIGHT_CM = 50;
const MAX_HEIGHT_CM = 250;
const WEIGHT_LIMITS_KG = [2, 300];

/** `values` are parsed by `bmiSchema`. */
function readHeightCm(values) {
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
  heightCm: createConditionalSchema(
    'unit',
    'cm',
    createMeasurementSchema([MIN_HEIGHT_CM, MAX_HEIGHT_CM], 'cm').required(),
  ),
  feet: createConditionalSchema(
    'unit',
    'in',
    feetSchema.test('height', 'calculators:validation.height', isHeightWithinLimits),
  ),
  inches: createConditionalSchema('unit', 'in', inchesSchema),
  weightKg: createMeasurementSchema(WEIGHT_LIMITS_KG, 'kg').required(),
});

/** The form's values for a `height` and a `weight` vital. Without them, the fields are blank. */
export function getMeasurementValues(height = { type: 'height' }, weight) {
  const { unit, value, feet, inches } = getVitalFormValues(height);
  return { unit, heightCm: value, feet, inches, weightKg: String(weight?.value ?? '') };
}

/** The argument of `assessBmi`, or null while the typed `values` are invalid. */
export function parseMeasurements(values) {
  if (!bmiSchema.isValidSync(values)) return null;
  const parsedValues = bmiSchema.cast(values);
  return { ...parsedValues, heightCm: readHeightCm(parsedValues) };
}
