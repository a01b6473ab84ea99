import { HOUR_MS } from '@/utils/dates';

import { REMINDER_KINDS } from './reminderKinds';

// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_PENDING_NOTIFICATIONS = 60;

/** The kinds that the phone schedules, in order of priority. */
export const SCHEDULED_KINDS = ['appointment', 'medication'];

const getFireTime = (reminder) => Date.parse(reminder.fireAt);

/** The pages of the kinds that are switched on, appointments first. */
export function selectEnabledPages(pageByKind, preferences) {
  return SCHEDULED_KINDS.filter((kind) => preferences[REMINDER_KINDS[kind].preference]).map(
    (kind) => pageByKind[kind],
  );
}

/** The reminders whose time came within the last hour. */
export function listDueReminders(pages, nowMs) {
  return pages
    .flatMap((page) => page.items)
    .filter(
      (reminder) => getFireTime(reminder) <= nowMs && getFireTime(reminder) > nowMs - HOUR_MS,
    );
}

/**
 * The reminders to schedule, in the priority of `pages`. When some do not fit, the last entry has
 * the kind `renewal`: it asks the user to open the app when the first omitted one would fire.
 */
export function planReminderWindow(pages, nowMs) {
  const upcoming = pages
    .flatMap((page) => page.items)
    .filter((reminder) => getFireTime(reminder) > nowMs);
  const included = upcoming.slice(0, MAX_PENDING_NOTIFICATIONS - 1);

  const omittedTimes = upcoming.slice(included.length).map(getFireTime);
  const pageEndTimes = pages
    .filter((page) => page.nextCursor)
    .map((page) => getFireTime(page.items.at(-1)) + HOUR_MS);
  const renewalTimes = [...omittedTimes, ...pageEndTimes].filter((time) => time > nowMs);
  if (renewalTimes.length === 0) return included;

  const fireAt = new Date(Math.min(...renewalTimes)).toISOString();
  return [...included, { id: `renewal:${fireAt}`, kind: 'renewal', fireAt }];
}
