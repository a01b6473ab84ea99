export const INCHES_PER_FOOT = 12;
const CENTIMETRES_PER_INCH = 2.54;
const GLUCOSE_MG_DL_PER_MMOL_L = 18;

/** `base = (value - offset) * factor`. The base units are °C, cm and mg/dL. */
const CONVERSIONS = {
  F: { offset: 32, factor: 1 / 1.8 },
  in: { offset: 0, factor: CENTIMETRES_PER_INCH },
  'mmol/L': { offset: 0, factor: GLUCOSE_MG_DL_PER_MMOL_L },
};
const IDENTITY = { offset: 0, factor: 1 };

/** Removes binary rounding error, which would move a value across a threshold. */
function removeFloatError(value) {
  return Number(value.toPrecision(12));
}

/** Rounds half up. */
export function roundToOneDecimal(value) {
  return Math.round(removeFloatError(value * 10)) / 10;
}

/** Without `toUnit`, the result is in the base unit. */
export function convertUnit(value, fromUnit, toUnit) {
  const from = CONVERSIONS[fromUnit] ?? IDENTITY;
  const to = CONVERSIONS[toUnit] ?? IDENTITY;
  return removeFloatError(((value - from.offset) * from.factor) / to.factor + to.offset);
}

export function splitInches(totalInches) {
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: removeFloatError(totalInches % INCHES_PER_FOOT),
  };
}

export function toTotalInches({ feet, inches }) {
  return feet * INCHES_PER_FOOT + (inches ?? 0);
}
