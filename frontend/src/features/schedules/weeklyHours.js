/**
 * The server stores hours per mode. The app edits periods: `{ startTime, endTime, durationMin,
 * modes }`, where hours that differ only in their mode are one period.
 */
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function parseMinuteOfDay(time) {
  return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) % MINUTES_PER_DAY;
}

/** An end time that is not after the start time is on the next day. */
function calculateLengthMin({ startTime, endTime }) {
  const difference = parseMinuteOfDay(endTime) - parseMinuteOfDay(startTime);
  return difference > 0 ? difference : difference + MINUTES_PER_DAY;
}

export function isOvernight(period) {
  return parseMinuteOfDay(period.startTime) + calculateLengthMin(period) > MINUTES_PER_DAY;
}

export function countSlots(period) {
  return Math.floor(calculateLengthMin(period) / period.durationMin);
}

export function listPeriods(weeklyHours, weekday) {
  const periods = new Map();
  for (const { startTime, endTime, durationMin, mode } of weeklyHours.filter(
    (hours) => hours.weekday === weekday,
  )) {
    const key = [startTime, endTime, durationMin].join();
    const modes = [mode, ...(periods.get(key)?.modes ?? [])];
    periods.set(key, { startTime, endTime, durationMin, modes });
  }
  return [...periods.values()].sort(
    (first, second) => parseMinuteOfDay(first.startTime) - parseMinuteOfDay(second.startTime),
  );
}

/** The whole week, with `periods` in place of the hours of each of `weekdays`. */
export function replacePeriods(weeklyHours, weekdays, periods) {
  const dailyHours = periods.flatMap(({ modes, startTime, endTime, durationMin }) =>
    modes.map((mode) => ({ startTime, endTime, durationMin, mode })),
  );
  return [
    ...weeklyHours.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) => dailyHours.map((hours) => ({ weekday, ...hours }))),
  ];
}

function getStartMinuteOfWeek({ weekday, startTime }) {
  return weekday * MINUTES_PER_DAY + parseMinuteOfDay(startTime);
}

/** The week wraps, because Saturday's overnight hours end on Sunday. */
function containsStart(hours, other) {
  const offset = getStartMinuteOfWeek(other) - getStartMinuteOfWeek(hours) + MINUTES_PER_WEEK;
  return offset % MINUTES_PER_WEEK < calculateLengthMin(hours);
}

export function arePeriodsOverlapping(period, otherPeriod) {
  const [hours, otherHours] = [period, otherPeriod].map((times) => ({ ...times, weekday: 0 }));
  return containsStart(hours, otherHours) || containsStart(otherHours, hours);
}

/** The first hours that start inside other hours of the same mode. */
export function findOverlappingHours(weeklyHours) {
  return weeklyHours.find((hours) =>
    weeklyHours.some(
      (other) => other !== hours && other.mode === hours.mode && containsStart(other, hours),
    ),
  );
}
