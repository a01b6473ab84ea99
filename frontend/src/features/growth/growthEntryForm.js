import { createMeasurementSchema } from '@/features/vitals/measurementSchemas';
import { getToday } from '@/utils/dates';
import { yup } from '@/utils/schemas';

function hasMeasurement(weightKg, { parent }) {
  return [weightKg, parent.heightCm, parent.headCm].some((value) => value !== null);
}

export const growthEntrySchema = yup.object({
  date: yup.string().required(),
  weightKg: createMeasurementSchema([0.3, 300], 'kg').test(
    'measurement',
    'growth:validation.measurement',
    hasMeasurement,
  ),
  heightCm: createMeasurementSchema([20, 250], 'cm'),
  headCm: createMeasurementSchema([15, 70], 'cm'),
  position: yup.string().nullable(),
});

export function getGrowthEntryFormValues(entry) {
  const { date = getToday(), weightKg, heightCm, headCm, position = null } = entry ?? {};
  return {
    date,
    weightKg: String(weightKg ?? ''),
    heightCm: String(heightCm ?? ''),
    headCm: String(headCm ?? ''),
    position,
  };
}
