/** Makes the OS's pending notifications equal to the server's reminders. */
import { i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import { registerBackgroundJob } from '@/services/backgroundJobs';
import { usePreferences } from '@/services/preferences';
import { registerLocalDataCleaner, useSession } from '@/services/session';
import { createSerialQueue } from '@/utils/serialQueue';

import { fetchReminders, hasReminders } from './api/reminderQueries';
import { buildReminderContent } from './reminderContent';
import { listDueReminders, planReminderWindow, selectEnabledPages } from './reminderWindow';

// After a force stop Android still lists notifications whose alarms it has deleted, so a listed
// notification is trusted only if this process scheduled it.
const scheduledIds = new Set();
const enqueueOperation = createSerialQueue();

/** Includes the language, because a pending notification keeps the text that it was given. */
function getNotificationId(reminder) {
  return `${i18n.language}:${reminder.id}`;
}

async function applyReminders(pages) {
  const { reminderScheduler } = getAdapters();
  const pendingIds = await reminderScheduler.listPendingIds();
  // The OS fires by the phone's clock.
  const nowMs = Date.now();
  const planned = planReminderWindow(pages, nowMs);

  // An inexact Android alarm can still be pending after its time.
  const retainedIds = new Set(
    [...planned, ...listDueReminders(pages, nowMs)].map(getNotificationId),
  );
  for (const id of pendingIds.filter((pendingId) => !retainedIds.has(pendingId))) {
    await reminderScheduler.cancelNotification(id);
  }

  if (planned.length > 0) await reminderScheduler.createChannel();
  for (const reminder of planned) {
    const id = getNotificationId(reminder);
    const isPending = scheduledIds.has(id) && pendingIds.includes(id);
    // iOS rejects a date that has passed while the earlier ones were scheduled.
    if (isPending || Date.parse(reminder.fireAt) <= Date.now()) continue;
    await reminderScheduler.scheduleNotification({
      id,
      fireAt: reminder.fireAt,
      ...buildReminderContent(reminder),
    });
    scheduledIds.add(id);
  }
}

/** Does nothing if `userId` has signed out since `pageByKind` was requested. */
export function reconcileReminders(userId, pageByKind) {
  return enqueueOperation(async () => {
    const isGranted = (await getAdapters().notifications.getPermission()) === 'granted';
    if (useSession.getState().user?.id !== userId) return;
    await applyReminders(
      isGranted ? selectEnabledPages(pageByKind, usePreferences.getState()) : [],
    );
  });
}

registerBackgroundJob(async (user) => {
  if (hasReminders(user)) await reconcileReminders(user.id, await fetchReminders());
});

registerLocalDataCleaner(() => enqueueOperation(() => applyReminders([])));
