import { startActivityAsync } from 'expo-intent-launcher';
import { getAllScheduledNotificationsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { reminderScheduler } from './reminderScheduler';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'pk.nabz.app' } } }));

test('schedules a one-time notification on the reminders channel', async () => {
  await reminderScheduler.scheduleNotification({
    id: 'dose',
    fireAt: '2027-03-05T03:00:00Z',
    title: 'Title',
  });

  expect(await getAllScheduledNotificationsAsync()).toMatchObject([
    {
      identifier: 'dose',
      trigger: { type: 'date', date: new Date('2027-03-05T03:00:00Z'), channelId: 'reminders' },
    },
  ]);
});

test('creates the channel only on Android', async () => {
  await reminderScheduler.createChannel();

  expect(setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('opens the exact-alarm setting of this package', async () => {
  await reminderScheduler.openExactAlarmSetting();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:pk.nabz.app',
  });
});
