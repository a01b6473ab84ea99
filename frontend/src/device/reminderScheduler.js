import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

/** One-time local notifications, which the OS shows even while the app is closed. */
export const reminderScheduler = {
  hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

  async openExactAlarmSetting() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`,
    });
  },

  async createChannel() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('reminders:settings.title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  /** A repeated `id` replaces the pending notification. */
  async scheduleNotification({ id, fireAt, title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(fireAt),
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
