/** The OS's permission, schedule and tray, in memory. */
import { randomUUID } from 'node:crypto';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const scheduledRequests = new Map();
const presentedRequests = new Map();
const responseListeners = new Set();
let permissionStatus = 'granted';
let lastResponse = null;

/** For tests: `granted`, `denied` or `undetermined`. */
export function setPermissionStatus(status) {
  permissionStatus = status;
}

/** For tests. Before the app is rendered, this is the press that launches it. */
export function pressNotification(request) {
  const response = { notification: { request } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export const getPermissionsAsync = jest.fn(async () => ({
  status: permissionStatus,
  granted: permissionStatus === 'granted',
  canAskAgain: permissionStatus !== 'denied',
}));

export const requestPermissionsAsync = jest.fn(async () => {
  if (permissionStatus === 'undetermined') permissionStatus = 'granted';
  return getPermissionsAsync();
});

export const scheduleNotificationAsync = jest.fn(
  async ({ identifier = randomUUID(), content, trigger }) => {
    const requests = trigger?.type ? scheduledRequests : presentedRequests;
    requests.set(identifier, { identifier, content, trigger });
    return identifier;
  },
);

export const getAllScheduledNotificationsAsync = async () => [...scheduledRequests.values()];
export const cancelScheduledNotificationAsync = jest.fn(
  async (identifier) => void scheduledRequests.delete(identifier),
);
export const cancelAllScheduledNotificationsAsync = jest.fn(async () => scheduledRequests.clear());

export const getPresentedNotificationsAsync = async () =>
  [...presentedRequests.values()].map((request) => ({ request }));
export const dismissAllNotificationsAsync = jest.fn(async () => presentedRequests.clear());

export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = jest.fn();

export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}
