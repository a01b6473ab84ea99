import { convertUnit, roundToOneDecimal } from './units';
import { getPreferredUnit } from './vitalTypes';

function selectChartUnit(vitals, preferences) {
  const [{ type, unit }] = vitals;
  // Feet and inches make no readable axis.
  if (type === 'height') return 'cm';
  return vitals.every((vital) => vital.unit === unit) ? unit : getPreferredUnit(type, preferences);
}

/** One or more readings of one type, in the one unit that their chart uses. */
export function convertToChartUnit(vitals, preferences) {
  const unit = selectChartUnit(vitals, preferences);
  return vitals.map((vital) =>
    vital.unit === unit
      ? vital
      : { ...vital, unit, value: roundToOneDecimal(convertUnit(vital.value, vital.unit, unit)) },
  );
}
