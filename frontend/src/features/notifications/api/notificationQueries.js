import { apiClient } from '@/services/apiClient';
import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { usePreferences } from '@/services/preferences';

const recordTypes = ['notification'];
const meta = { offlineRoles: ['patient', 'doctor', 'pharmacist'] };

export function useNotificationsQuery() {
  const language = usePreferences((preferences) => preferences.language);
  return useApiListQuery({ path: '/notifications', params: { language }, recordTypes, meta });
}

export function useUnreadNotificationCount() {
  return useApiQuery({ path: '/notifications/unread-count', recordTypes, meta }).data?.count ?? 0;
}

/** A failure is silent: the notification only stays unread. */
export function useMarkNotificationReadMutation() {
  return useApiMutation({
    buildRequest: (id) => ({ method: 'post', url: `/notifications/${id}/read` }),
    recordTypes,
    hasInlineError: true,
  });
}

export function useMarkAllNotificationsReadMutation() {
  return useApiMutation({
    buildRequest: () => ({ method: 'post', url: '/notifications/read' }),
    recordTypes,
  });
}

/** @returns {Promise<import('@/services/apiTypes').Notification[]>} */
export async function fetchRecentNotifications() {
  return (await apiClient.get('/notifications')).data.items;
}

export function registerPushDevice() {
  return apiClient.put('/me/push-device');
}
