/**
 * WHO's LMS method. A `curvePoint` is `{ indicator, sex, ageDays }`, where the indicator is
 * `weight`, `height`, `head` or `bmi`.
 */
import { WHO_PARAMETERS } from './whoParameters';

// WHO continues these indicators linearly beyond 3 SD, where their skew would compress the score.
const SKEWED_INDICATORS = ['weight', 'bmi'];
const LINEAR_TAIL_START = 3;

/** Undefined for a sex that WHO has no curves for. */
export function getMaxAgeDays(indicator, sex) {
  return WHO_PARAMETERS[indicator][sex]?.at(-1)[0];
}

export function isCovered({ indicator, sex, ageDays }) {
  return ageDays >= 0 && ageDays <= getMaxAgeDays(indicator, sex);
}

function interpolateParameters({ indicator, sex, ageDays }) {
  const rows = WHO_PARAMETERS[indicator][sex];
  const upperIndex = Math.max(
    1,
    rows.findIndex(([rowAgeDays]) => rowAgeDays >= ageDays),
  );
  const [lowerAgeDays, ...lower] = rows[upperIndex - 1];
  const [upperAgeDays, ...upper] = rows[upperIndex];
  const fraction = (ageDays - lowerAgeDays) / (upperAgeDays - lowerAgeDays);
  const [l, m, s] = lower.map((value, index) => value + (upper[index] - value) * fraction);
  return { l, m, s };
}

/** The measurement that has the score `z`, at a covered `curvePoint`. */
export function calculateMeasurement(curvePoint, z) {
  const { l, m, s } = interpolateParameters(curvePoint);
  return m * Math.exp(l === 0 ? s * z : Math.log1p(l * s * z) / l);
}

/** Null when WHO does not cover `curvePoint`. */
export function calculateZScore(curvePoint, measurement) {
  if (!isCovered(curvePoint)) return null;
  const { l, m, s } = interpolateParameters(curvePoint);
  const logRatio = Math.log(measurement / m);
  const z = l === 0 ? logRatio / s : Math.expm1(l * logRatio) / (l * s);
  if (Math.abs(z) <= LINEAR_TAIL_START || !SKEWED_INDICATORS.includes(curvePoint.indicator))
    return z;

  const tailStartZ = Math.sign(z) * LINEAR_TAIL_START;
  const tailStart = calculateMeasurement(curvePoint, tailStartZ);
  const deviation = Math.abs(
    tailStart - calculateMeasurement(curvePoint, tailStartZ - Math.sign(z)),
  );
  return tailStartZ + (measurement - tailStart) / deviation;
}

/** From 0 to 100, by a logistic approximation of the normal distribution that is within 0.02. */
export function calculatePercentile(z) {
  return 100 / (1 + Math.exp(-(0.07056 * z ** 3 + 1.5976 * z)));
}
