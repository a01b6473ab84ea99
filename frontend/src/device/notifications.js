import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

const CHANNEL_ID = 'updates';

// Without a handler, neither system shows a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications:channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** `denied` means that only the system's settings can grant the permission. */
function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifications = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only after a channel exists.
    await createChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  /** A repeated `id` replaces the earlier notification. */
  async presentNotification({ id, title, body, data }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async dismissAllNotifications() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },

  /**
   * Calls `listener` with the `data` of each pressed notification, the one that launched the app
   * included. Returns the function that unsubscribes.
   */
  subscribeToPresses(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
