const PERMISSION_KEY = 'preview:notificationPermission';

const pressListeners = new Set();

/** The notification tray, for Playwright and the browser's console. */
const tray = {
  notifications: [],
  pressNotification: ({ data }) => pressListeners.forEach((listener) => listener(data)),
};
globalThis.nabzNotificationTray = tray;

const getPermission = async () => localStorage.getItem(PERMISSION_KEY) ?? 'granted';

export const notifications = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermission();
  },

  async presentNotification(notification) {
    console.info(`Notification: ${notification.title}`);
    tray.notifications.push(notification);
  },

  async dismissAllNotifications() {
    tray.notifications = [];
  },

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => void pressListeners.delete(listener);
  },
};
