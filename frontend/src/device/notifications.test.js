import { requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { pressNotification, setPermissionStatus } from '@test/__mocks__/expo-notifications';

import { notifications } from './notifications';

test.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (status) => {
  setPermissionStatus(status);

  expect(await notifications.getPermission()).toBe(status);
});

test('creates a channel before it asks for the permission, on Android only', async () => {
  const calls = [];
  setNotificationChannelAsync.mockImplementationOnce(async () => calls.push('channel'));
  requestPermissionsAsync.mockImplementationOnce(async () => {
    calls.push('request');
    return { granted: true };
  });

  await notifications.requestPermission();

  expect(calls).toEqual(Platform.select({ android: ['channel', 'request'], ios: ['request'] }));
});

test('reports the press that launched the app only to the first subscriber', () => {
  const listener = jest.fn();
  pressNotification({ content: { data: { routeName: 'Threads' } } });

  notifications.subscribeToPresses(listener)();
  notifications.subscribeToPresses(listener)();

  expect(listener.mock.calls).toEqual([[{ routeName: 'Threads' }]]);
});
