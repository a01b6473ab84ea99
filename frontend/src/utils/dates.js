/**
 * Calendar arithmetic in Pakistan time, whatever the phone's zone. A date stays a `YYYY-MM-DD`
 * string and a time stays `HH:mm`, so neither can move between zones.
 */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { getNow } from './clock';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const PAKISTAN_OFFSET_MS = 5 * HOUR_MS;

function toPakistanIsoString(instant) {
  return new Date(new Date(instant).getTime() + PAKISTAN_OFFSET_MS).toISOString();
}

export function toPakistanDate(instant) {
  return toPakistanIsoString(instant).slice(0, 10);
}

export function toPakistanTime(instant) {
  return toPakistanIsoString(instant).slice(11, 16);
}

/** The RFC 3339 instant at which clocks in Pakistan show `time` on `date`. */
export function toInstant(date, time = '00:00') {
  return parseISO(`${date}T${time}+05:00`).toISOString();
}

export function getToday() {
  return toPakistanDate(getNow());
}

/** A Date whose local fields show `date` and `time`. Noon exists on every day in every zone. */
export function toLocalDateObject(date, time = '12:00') {
  return parseISO(`${date}T${time}`);
}

export function readLocalDate(dateObject) {
  return lightFormat(dateObject, 'yyyy-MM-dd');
}

export function readLocalTime(dateObject) {
  return lightFormat(dateObject, 'HH:mm');
}

export function addDaysToDate(date, dayCount) {
  return readLocalDate(addDays(toLocalDateObject(date), dayCount));
}

/** Negative when `toDate` is the earlier one. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(toLocalDateObject(toDate), toLocalDateObject(fromDate));
}

/** 0 is Sunday. */
export function getWeekday(date) {
  return toLocalDateObject(date).getDay();
}

/** The age in whole years, and the same age in whole months. */
export function calculateAge(dob, onDate = getToday()) {
  const months = differenceInMonths(toLocalDateObject(onDate), toLocalDateObject(dob));
  return { years: Math.floor(months / 12), months };
}
