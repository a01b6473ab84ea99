import { notifications } from './notifications';

const POLL_INTERVAL_MS = 5000;

/** The OS's schedule, for Playwright and the browser's console. */
const pendingNotifications = new Map();
globalThis.nabzPendingNotifications = pendingNotifications;

setInterval(() => {
  for (const notification of pendingNotifications.values()) {
    if (Date.parse(notification.fireAt) > Date.now()) continue;
    pendingNotifications.delete(notification.id);
    notifications.presentNotification(notification);
  }
}, POLL_INTERVAL_MS);

export const reminderScheduler = {
  hasExactAlarmSetting: false,
  async createChannel() {},
  listPendingIds: async () => [...pendingNotifications.keys()],
  scheduleNotification: async (notification) =>
    void pendingNotifications.set(notification.id, notification),
  cancelNotification: async (id) => void pendingNotifications.delete(id),
};
