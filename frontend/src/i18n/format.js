/**
 * Values in the user's words. An instant is a Date or an RFC 3339 string, a date is `YYYY-MM-DD`
 * and a time is `HH:mm`. A component that calls these also calls `useTranslation`, so that it
 * renders again when the language changes. A time and an amount contain a no-break space.
 */
import {
  calculateAge,
  countDaysBetween,
  getToday,
  getWeekday,
  toPakistanDate,
  toPakistanTime,
} from '@/utils/dates';

import { i18n, isolateText } from './index';

// What the server stores in place of a deleted user's name.
const DELETED_USER_NAME = 'Deleted account';
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export const DETAIL_SEPARATOR = ' · ';

/** `1,500` or `72.5`. */
export function formatNumber(value, maximumFractionDigits = 2) {
  return value.toLocaleString('en-US', { maximumFractionDigits });
}

/** `Rs 2,000` or `Rs 275.50`. */
export function formatMoney(rupees) {
  const digitCount = Number.isInteger(rupees) ? 0 : 2;
  const amount = rupees.toLocaleString('en-US', {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
  return i18n.t('format.money', { amount });
}

/** `January` or `Jan`. */
export function formatMonth(date, length = 'long') {
  return i18n.t(`format.months.${length}.${Number(date.slice(5, 7)) - 1}`);
}

/** `Monday` or `Mon`. Weekday 0 is Sunday. */
export function formatWeekday(weekday, length = 'long') {
  return i18n.t(`format.weekdays.${length}.${weekday}`);
}

function getDayOfMonth(date) {
  return Number(date.slice(8, 10));
}

/** `11 Jan` or `11 January`, with a no-break space. */
export function formatDayAndMonth(date, length = 'short') {
  return `${getDayOfMonth(date)}\u00a0${formatMonth(date, length)}`;
}

/** `11 Jan 2027`. */
export function formatDate(date) {
  return `${getDayOfMonth(date)} ${formatMonth(date, 'short')} ${date.slice(0, 4)}`;
}

/** `Mon 11 Jan` or `Monday 11 January`. */
export function formatDateWithWeekday(date, length = 'short') {
  return `${formatWeekday(getWeekday(date), length)} ${formatDayAndMonth(date, length)}`;
}

/** `Today`, `Tomorrow`, `Yesterday`, `Mon 11 Jan`, or the full date in another year. */
export function formatRelativeDate(date) {
  const today = getToday();
  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  if (relativeDayKey) return i18n.t(`format.${relativeDayKey}`);
  return date.slice(0, 4) === today.slice(0, 4) ? formatDateWithWeekday(date) : formatDate(date);
}

function getDayPeriod(hour) {
  if (hour < 4) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** `17:30` becomes `5:30 pm`. */
export function formatClockTime(time) {
  const hour = Number(time.slice(0, 2)) % 24;
  return i18n.t(`format.time.${getDayPeriod(hour)}`, {
    time: `${hour % 12 || 12}:${time.slice(3, 5)}`,
  });
}

/** `5:30 pm`, in Pakistan time. */
export function formatTime(instant) {
  return formatClockTime(toPakistanTime(instant));
}

/** `Today, 5:30 pm`, in Pakistan time. */
export function formatDateTime(instant) {
  return i18n.t('format.dateTime', {
    date: formatRelativeDate(toPakistanDate(instant)),
    time: formatTime(instant),
  });
}

/** `5:30 pm` for an instant of today, and otherwise its relative date. */
export function formatTimeOrDate(instant) {
  const date = toPakistanDate(instant);
  return date === getToday() ? formatTime(instant) : formatRelativeDate(date);
}

/** `46 years`, or `18 months` under the age of two. */
/** A patient's record has `dob`. An appointment or a prescription reveals only `ageMonths`. */
export function formatAge({ dob, ageMonths = calculateAge(dob).months }, language = i18n.language) {
  return ageMonths >= 24
    ? i18n.t('format.years', { count: Math.floor(ageMonths / 12), lng: language })
    : i18n.t('format.monthCount', { count: ageMonths, lng: language });
}

export function formatUserName({ name, role }) {
  if (name === DELETED_USER_NAME) return i18n.t('deletedUser');
  return role === 'doctor' ? i18n.t('format.doctorName', { name }) : name;
}

/** `Dr. Mehwish Anwar`. */
export function formatDoctorName(name) {
  return formatUserName({ name, role: 'doctor' });
}

/** `+923001234567` becomes `0300 1234567`. */
export function formatPhone(phone) {
  return isolateText(phone.replace(/^\+92(\d{3})/, '0$1 '));
}

/** `Cardiologist · 12 years`. Empty parts are left out. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).map(isolateText).join(DETAIL_SEPARATOR);
}

/** `Urdu, English`. */
export function joinList(items) {
  return items.map(isolateText).join(i18n.t('format.listSeparator'));
}
