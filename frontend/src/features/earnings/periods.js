import { add } from 'date-fns/add';

import { addDaysToDate, getWeekday, readLocalDate, toLocalDateObject } from '@/utils/dates';

export const PERIODS = ['week', 'month', 'year'];

/** The first date of the period that contains `date`. A week starts on Monday. */
export function getPeriodStart(period, date) {
  if (period === 'year') return `${date.slice(0, 4)}-01-01`;
  if (period === 'month') return `${date.slice(0, 7)}-01`;
  return addDaysToDate(date, -((getWeekday(date) + 6) % 7));
}

export function addPeriods(period, startDate, count) {
  return readLocalDate(add(toLocalDateObject(startDate), { [`${period}s`]: count }));
}
