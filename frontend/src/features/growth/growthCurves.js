import { calculateMeasurement, getMaxAgeDays, isCovered } from './zScores';

const DAYS_PER_MONTH = 30.4375;
const DAYS_PER_YEAR = 12 * DAYS_PER_MONTH;
const MAX_MONTH_AXIS_DAYS = 3 * DAYS_PER_YEAR;
const MIN_AXIS_UNIT_COUNT = 3;
const MAX_TICK_INTERVAL_COUNT = 8;
// Divisors of twelve, so that an axis in months marks each birthday.
const TICK_STEPS = [1, 2, 3, 6];
// Leaves room for the curves' labels after the last point.
const AXIS_MARGIN = 1.1;
const CURVE_SEGMENT_COUNT = 60;
const Z_BY_PERCENTILE = { 3: -1.881, 15: -1.036, 50: 0, 85: 1.036, 97: 1.881 };

/** An axis that covers every point and the child's age, as far as WHO's curves go. Ages are days. */
export function buildAgeAxis({ indicator, sex, ageDays }, points) {
  const ages = [
    Math.min(ageDays, getMaxAgeDays(indicator, sex) ?? ageDays),
    ...points.map((point) => point.ageDays),
  ];
  const isInYears = Math.max(...ages) > MAX_MONTH_AXIS_DAYS;
  const daysPerUnit = isInYears ? DAYS_PER_YEAR : DAYS_PER_MONTH;
  const start = isInYears
    ? Math.max(0, Math.floor(Math.min(...ages) / daysPerUnit) - MIN_AXIS_UNIT_COUNT)
    : 0;
  const span = Math.max(...ages) / daysPerUnit - start;
  const end = start + Math.max(MIN_AXIS_UNIT_COUNT, Math.ceil(span * AXIS_MARGIN));
  const step =
    TICK_STEPS.find((size) => (end - start) / size <= MAX_TICK_INTERVAL_COUNT) ?? TICK_STEPS.at(-1);
  const tickCount = Math.floor((end - start) / step) + 1;
  const ticks = Array.from({ length: tickCount }, (_, index) => start + index * step);
  const toDays = (unitCount) => unitCount * daysPerUnit;
  return { isInYears, daysPerUnit, domain: [start, end].map(toDays), ticks: ticks.map(toDays) };
}

/** The part of each percentile curve that lies in `[startDays, endDays]`. */
export function listPercentileCurves({ indicator, sex }, [startDays, endDays]) {
  if (!isCovered({ indicator, sex, ageDays: startDays })) return [];
  const spanDays = Math.min(endDays, getMaxAgeDays(indicator, sex)) - startDays;
  const ages = Array.from(
    { length: CURVE_SEGMENT_COUNT + 1 },
    (_, index) => startDays + spanDays * (index / CURVE_SEGMENT_COUNT),
  );
  return Object.entries(Z_BY_PERCENTILE).map(([percentile, z]) => ({
    percentile,
    points: ages.map((ageDays) => ({
      x: ageDays,
      y: calculateMeasurement({ indicator, sex, ageDays }, z),
    })),
  }));
}
