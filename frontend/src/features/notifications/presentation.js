/** Shows each notification once, whether a push or the background task delivers it. */
import { focusManager, noop } from '@tanstack/react-query';

import { getAdapters } from '@/services/adapters';
import { registerBackgroundJob } from '@/services/backgroundJobs';
import { encryptedStorage } from '@/services/encryptedStorage';
import { usePreferences } from '@/services/preferences';
import { registerLocalDataCleaner, useSession } from '@/services/session';
import { showToast } from '@/services/toasts';
import { getNow } from '@/utils/clock';
import { DAY_MS } from '@/utils/dates';

import { fetchRecentNotifications } from './api/notificationQueries';
import { describeKind, getNotificationTarget } from './notificationKinds';
import { refreshNotificationPermission } from './notificationPermission';

const STORAGE_KEY = 'presentedNotificationIds';
// More than the page that the background task reads.
const MAX_STORED_IDS = 100;
const MAX_BACKGROUND_AGE_MS = 2 * DAY_MS;

const mutedTargetIds = new Set();
let presentedIdsPromise = null;

/** Returns false when the id was already recorded. A storage failure must not hide a notification. */
async function recordPresentedId(id) {
  presentedIdsPromise ??= encryptedStorage
    .getItem(STORAGE_KEY)
    .catch(noop)
    .then((ids) => new Set(ids));
  const presentedIds = await presentedIdsPromise;
  if (presentedIds.has(id)) return false;
  presentedIds.add(id);
  await encryptedStorage.setItem(STORAGE_KEY, [...presentedIds].slice(-MAX_STORED_IDS)).catch(noop);
  return true;
}

function isMuted({ kind, targetId }) {
  if (mutedTargetIds.has(targetId) && focusManager.isFocused()) return true;
  return describeKind(kind).isClinical && !usePreferences.getState().updateReminders;
}

/** Mutes notifications about a record that is on screen. Returns the function that unmutes them. */
export function muteTarget(targetId) {
  mutedTargetIds.add(targetId);
  return () => void mutedTargetIds.delete(targetId);
}

/** @param {import('@/services/apiTypes').PushNotification} notification */
export async function presentNotification(notification) {
  const { id, userId, title, body } = notification;
  if (!(await recordPresentedId(id)) || isMuted(notification)) return;
  const permission = await refreshNotificationPermission();
  if (useSession.getState().user?.id !== userId) return;

  if (permission === 'granted') {
    const data = { ...getNotificationTarget(notification), notificationId: id };
    await getAdapters().notifications.presentNotification({ id, title, body, data });
  } else {
    showToast(`${title}: ${body}`, 'info');
  }
}

async function presentUnreadNotifications(user) {
  const unreadNotifications = (await fetchRecentNotifications()).filter(
    ({ isRead, createdAt }) => !isRead && getNow() - new Date(createdAt) < MAX_BACKGROUND_AGE_MS,
  );
  for (const notification of unreadNotifications.reverse()) {
    await presentNotification({ ...notification, userId: user.id });
  }
}

registerBackgroundJob(presentUnreadNotifications);

registerLocalDataCleaner(() => {
  presentedIdsPromise = null;
  return getAdapters().notifications.dismissAllNotifications();
});
