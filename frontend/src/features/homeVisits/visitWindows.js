import { addDaysToDate, HOUR_MS, MINUTE_MS, toInstant, toPakistanDate } from '@/utils/dates';

const OFFERED_DAY_COUNT = 7;
const DAILY_WINDOWS = [
  ['09:00', '12:00'],
  ['12:00', '16:00'],
  ['16:00', '19:00'],
  ['19:00', '22:00'],
];
// The doctor needs time to answer and to travel.
const MIN_REMAINING_WINDOW_MS = HOUR_MS;
const MIN_START_NOTICE_MS = 15 * MINUTE_MS;
const START_STEP_MS = 30 * MINUTE_MS;

/** The windows that a patient can still ask for on `date`. */
export function listWindows(date, now) {
  return DAILY_WINDOWS.map(([startTime, endTime]) => ({
    startTime,
    windowStart: toInstant(date, startTime),
    windowEnd: toInstant(date, endTime),
  })).filter(({ windowEnd }) => new Date(windowEnd) - now >= MIN_REMAINING_WINDOW_MS);
}

export function listRequestDates(now) {
  return Array.from({ length: OFFERED_DAY_COUNT }, (_, index) =>
    addDaysToDate(toPakistanDate(now), index),
  ).filter((date) => listWindows(date, now).length > 0);
}

/** The times at which a doctor can still accept a request for the window `start` to `end`. */
export function listArrivalTimes({ start, end }, now) {
  const startMs = new Date(start).getTime();
  const stepCount = Math.ceil((new Date(end) - startMs) / START_STEP_MS);
  return Array.from({ length: stepCount }, (_, index) => new Date(startMs + index * START_STEP_MS))
    .filter((time) => time - now >= MIN_START_NOTICE_MS)
    .map((time) => time.toISOString());
}
