import { convertUnit, roundToOneDecimal } from '@/features/vitals/units';
import { toPakistanDate } from '@/utils/dates';

/**
 * Weight and height vitals as growth entries, one a day, so that neither is entered twice.
 * @param {import('@/services/apiTypes').VitalDetails[]} vitals Newest first within each type.
 */
export function convertVitalsToEntries(vitals) {
  const entriesByDate = new Map();
  for (const { type, value, unit, takenAt } of vitals) {
    const date = toPakistanDate(takenAt);
    const measurement =
      type === 'weight'
        ? { weightKg: value }
        : { heightCm: roundToOneDecimal(convertUnit(value, unit)) };
    entriesByDate.set(date, {
      id: date,
      date,
      isVital: true,
      ...measurement,
      ...entriesByDate.get(date),
    });
  }
  return [...entriesByDate.values()];
}
