import { formatClockTime, formatWeekday } from '@/i18n/format';
import { yup } from '@/utils/schemas';

import {
  arePeriodsOverlapping,
  countSlots,
  findOverlappingHours,
  replacePeriods,
} from './weeklyHours';

const DEFAULT_DURATION_MIN = 30;
const DEFAULT_TIMES = [
  { startTime: '09:00', endTime: '13:00' },
  { startTime: '17:00', endTime: '21:00' },
  { startTime: '14:00', endTime: '16:00' },
  { startTime: '22:00', endTime: '23:00' },
];

export const MAX_PERIODS_PER_DAY = DEFAULT_TIMES.length;

const periodSchema = yup.object({
  modes: yup.array().min(1),
  endTime: yup
    .string()
    .test('hasSlot', 'errors:hours_too_short', (_, { parent }) => countSlots(parent) > 0),
});

/** The form of one weekday. Overnight hours can overlap the next day, so it needs the whole week. */
export function createDaySchema(weeklyHours, weekday) {
  function validateOverlap(periods, { parent, createError }) {
    const overlap = findOverlappingHours(
      replacePeriods(weeklyHours, [weekday, ...parent.copyWeekdays], periods),
    );
    if (!overlap) return true;
    const values = {
      weekday: formatWeekday(overlap.weekday),
      time: formatClockTime(overlap.startTime),
    };
    return createError({ message: { key: 'schedules:editor.overlap', values } });
  }
  return yup.object({
    periods: yup.array(periodSchema).test(validateOverlap),
    copyWeekdays: yup.array(),
  });
}

/** A period to add to a day that already has `periods`, at free times where there are any. */
export function createDefaultPeriod(periods, offeredModes) {
  const freeTimes = DEFAULT_TIMES.find((times) =>
    periods.every((period) => !arePeriodsOverlapping(period, times)),
  );
  return {
    ...(freeTimes ?? DEFAULT_TIMES[0]),
    durationMin: DEFAULT_DURATION_MIN,
    modes: offeredModes.length > 0 ? offeredModes : ['virtual'],
  };
}
