import { i18n } from '@/i18n';
import {
  formatClockTime,
  formatDateTime,
  formatDayAndMonth,
  formatTime,
  formatWeekday,
} from '@/i18n/format';
import { countDaysBetween, getToday, getWeekday, toPakistanDate } from '@/utils/dates';

const DAYS_PER_WEEK = 7;

/** `Today, 5:30 pm`, `Wed, 7:00 pm` within a week, or `21 Jan, 9:00 am`. */
export function formatSlotStart(start) {
  const date = toPakistanDate(start);
  const dayCount = countDaysBetween(getToday(), date);
  if (dayCount <= 1) return formatDateTime(start);
  return i18n.t('format.dateTime', {
    date:
      dayCount < DAYS_PER_WEEK ? formatWeekday(getWeekday(date), 'short') : formatDayAndMonth(date),
    time: formatTime(start),
  });
}

/** `9:00 am to 1:00 pm`. */
export function formatPeriod({ startTime, endTime }) {
  return i18n.t('schedules:period', {
    start: formatClockTime(startTime),
    end: formatClockTime(endTime),
  });
}
