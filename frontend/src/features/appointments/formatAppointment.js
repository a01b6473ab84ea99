import { i18n } from '@/i18n';
import {
  formatClockTime,
  formatDateTime,
  formatDateWithWeekday,
  formatRelativeDate,
  formatTime,
} from '@/i18n/format';
import {
  countDaysBetween,
  MINUTE_MS,
  readLocalDate,
  readLocalTime,
  toPakistanDate,
  toPakistanTime,
} from '@/utils/dates';

/** `Mon 11 Jan, 5:30 pm`, which unlike `Today` can stand inside a sentence. */
export function formatWeekdayTime(instant) {
  return i18n.t('format.dateTime', {
    date: formatDateWithWeekday(toPakistanDate(instant)),
    time: formatTime(instant),
  });
}

/** `4 pm to 7 pm`. */
export function formatTimeRange(start, end) {
  const [from, to] = [start, end].map((instant) => formatTime(instant).replace(':00', ''));
  return i18n.t('appointments:time.range', { from, to });
}

/** `Today, 5:30 pm`, or the whole window of a home request that has no exact time. */
export function formatAppointmentTime({ start, end, requestExpiresAt }) {
  if (!requestExpiresAt) return formatDateTime(start);
  return i18n.t('format.dateTime', {
    date: formatRelativeDate(toPakistanDate(start)),
    time: formatTimeRange(start, end),
  });
}

/** The instant on the phone's own clock, or null when that shows Pakistan time. */
export function formatLocalTime(instant) {
  const dateObject = new Date(instant);
  if (readLocalTime(dateObject) === toPakistanTime(instant)) return null;
  return i18n.t('appointments:time.local', {
    date: formatDateWithWeekday(readLocalDate(dateObject)),
    time: formatClockTime(readLocalTime(dateObject)),
  });
}

/** `Now`, `In 8 min`, `In 3 hours` or `In 2 days`. */
export function formatTimeUntil(start, now) {
  const minuteCount = Math.ceil((new Date(start) - now) / MINUTE_MS);
  const formatIn = (unit, count) =>
    i18n.t('appointments:time.in', { duration: i18n.t(`format.${unit}`, { count }) });
  if (minuteCount <= 0) return i18n.t('appointments:time.now');
  if (minuteCount < 60) return formatIn('minutes', minuteCount);
  if (minuteCount < 24 * 60) return formatIn('hours', Math.floor(minuteCount / 60));
  return formatIn('days', countDaysBetween(toPakistanDate(now), toPakistanDate(start)));
}
