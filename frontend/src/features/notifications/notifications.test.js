import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { dismissAllNotificationsAsync, getPresentedNotificationsAsync } from 'expo-notifications';

import { ROUTES } from '@/navigation/routes';
import { getAdapters } from '@/services/adapters';
import { runBackgroundJobs } from '@/services/backgroundJobs';
import { encryptedStorage } from '@/services/encryptedStorage';
import { updatePreferences } from '@/services/preferences';
import { startSession } from '@/services/session';
import { pressNotification, setPermissionStatus } from '@test/__mocks__/expo-notifications';
import { pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { NOTIFICATION_KINDS } from './notificationKinds';
import { presentNotification } from './presentation';
import openapi from '../../../../backend/openapi.json';
import { createThread, sendMessages } from '../../../dev/testData/chat';

async function listPresentedTitles() {
  return (await getPresentedNotificationsAsync()).map(({ request }) => request.content.title);
}

function receivePush({ user }, kind, title) {
  const push = { id: kind, userId: user.id, kind, targetId: 'target', title, body: 'Open Nabz.' };
  return act(() => presentNotification(push));
}

/** A closed app whose patient has a confirmed visit and then an unread message. */
async function runBackgroundTaskWithUnreadMessage() {
  const { patient, doctor, threadId } = await createThread(api);
  await sendMessages(api, doctor, threadId, ['Please bring your reports.']);
  await startSession(patient);
  await runBackgroundJobs(getAdapters());
}

beforeEach(() => setPermissionStatus('granted'));

test('has a screen for every kind in the OpenAPI file', () => {
  const kindsWithScreen = Object.keys(NOTIFICATION_KINDS).filter(
    (kind) => NOTIFICATION_KINDS[kind].routeName,
  );

  expect(new Set(kindsWithScreen)).toEqual(
    new Set(openapi.components.schemas.NotificationKind.enum),
  );
});

test('marks every listed notification read', async () => {
  await renderApp((await createThread(api)).doctor);
  await openScreen(ROUTES.NOTIFICATIONS);
  await screen.findByRole('button', { name: /^Unread: New booking/ });

  await pressButton('Mark all as read');

  expect(await screen.findByLabelText(/^New booking/)).toBeOnTheScreen();
});

test('shows unread notifications from the background task, oldest first', async () => {
  await runBackgroundTaskWithUnreadMessage();

  expect(await listPresentedTitles()).toEqual(['Visit confirmed', 'New message']);
});

test('does not show a notification again in the next background run', async () => {
  await runBackgroundTaskWithUnreadMessage();
  await dismissAllNotificationsAsync();

  await runBackgroundJobs(getAdapters());

  expect(await listPresentedTitles()).toEqual([]);
});

test('opens the screen of the notification that launched the app', async () => {
  await runBackgroundTaskWithUnreadMessage();
  pressNotification((await getPresentedNotificationsAsync()).at(-1).request);

  await renderApp();

  expect(await screen.findByText('Please bring your reports.')).toBeOnTheScreen();
});

test('opens a tab that a notification names', async () => {
  await startSession(await api.createPatient());
  pressNotification({ content: { data: { routeName: ROUTES.THREADS } } });

  await renderApp();

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('returns to the open record after a notification about another of its type', async () => {
  const { patient, threadId } = await createThread(api);
  await renderApp(patient);
  await openScreen(ROUTES.THREAD, { threadId });
  await screen.findByText('No messages yet');

  pressNotification({
    content: { data: { routeName: ROUTES.THREAD, params: { threadId: randomUUID() } } },
  });
  await screen.findByText("You're not allowed to open or change this.");
  await pressButton('Back');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test("shows a push when the phone's storage is full", async () => {
  const patient = await api.createPatient();
  await startSession(patient);
  jest.spyOn(encryptedStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await receivePush(patient, 'order_ready', 'Your order is ready');

  expect(await listPresentedTitles()).toEqual(['Your order is ready']);
});

test('silences only clinical updates when update reminders are off', async () => {
  const patient = await api.createPatient();
  await startSession(patient);
  await updatePreferences({ updateReminders: false });

  await receivePush(patient, 'lab_resulted', 'Lab result added');
  await receivePush(patient, 'appointment_cancelled', 'Visit cancelled');

  expect(await listPresentedTitles()).toEqual(['Visit cancelled']);
});

test('shows a push as a toast when the permission is denied', async () => {
  setPermissionStatus('denied');
  const patient = await api.createPatient();
  await renderApp(patient);
  await screen.findByRole('tab', { name: 'More' });

  await receivePush(patient, 'order_ready', 'Your order is ready');

  expect(await screen.findByText('Your order is ready: Open Nabz.')).toBeOnTheScreen();
});

test('says that notifications are off when the permission is denied', async () => {
  setPermissionStatus('denied');
  await renderApp(await api.createPatient());

  await openScreen(ROUTES.NOTIFICATIONS);

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('removes the banner once the user grants the permission from it', async () => {
  setPermissionStatus('undetermined');
  await renderApp(await api.createPatient());
  await openScreen(ROUTES.NOTIFICATIONS);

  await pressButton('Turn on notifications');

  await waitFor(() => expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen());
});
