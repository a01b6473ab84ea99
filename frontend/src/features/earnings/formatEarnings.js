import { i18n } from '@/i18n';
import {
  formatDate,
  formatDayAndMonth,
  formatMoney,
  formatMonth,
  formatWeekday,
} from '@/i18n/format';
import { addDaysToDate, getWeekday } from '@/utils/dates';

export const PAISA_PER_RUPEE = 100;

export function formatPaisa(paisa) {
  return formatMoney(paisa / PAISA_PER_RUPEE);
}

/** `4 Jan to 10 Jan 2027`, `January 2027` or `2027`. */
export function formatPeriod(period, startDate) {
  const year = startDate.slice(0, 4);
  if (period === 'year') return year;
  if (period === 'month') return `${formatMonth(startDate)} ${year}`;
  return i18n.t('earnings:dateRange', {
    from: formatDayAndMonth(startDate),
    to: formatDate(addDaysToDate(startDate, 6)),
  });
}

/** The label under a bar: `Mon`, `11` or `Jan`. */
export function formatBucket(period, date) {
  if (period === 'year') return formatMonth(date, 'short');
  return period === 'month'
    ? String(Number(date.slice(8)))
    : formatWeekday(getWeekday(date), 'short');
}
