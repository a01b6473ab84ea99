import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { navigationRef } from '@/services/navigationRef';
import { queryClient } from '@/services/queryClient';
import { fillField, pressButton } from '@test/actions';
import { restartApp, setAirplaneMode, waitForSynchronization } from '@test/connection';
import { attachFile } from '@test/files';
import { api, openScreen, renderApp } from '@test/renderApp';

import { chatKeys } from './api/chatQueries';
import {
  buildNumberedTexts,
  createThread,
  listMessageTexts,
  sendMessages,
} from '../../../dev/testData/chat';
import { SAMPLE_IMAGE } from '../../../dev/testData/files';

async function openThreadAsPatient() {
  const thread = await createThread(api);
  await renderApp(thread.patient);
  await openScreen(ROUTES.THREAD, { appointmentId: thread.appointmentId });
  await screen.findByText('No messages yet');
  await waitForSynchronization();
  return thread;
}

async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function restartWithQueuedMessage() {
  const thread = await openThreadAsPatient();
  await setAirplaneMode(true);
  await sendText('Should I fast?');
  await screen.findByText('Waiting to send');
  await restartApp();
  await openScreen(ROUTES.THREAD, { appointmentId: thread.appointmentId });
  return thread;
}

test('acceptance check 11: queues a message in airplane mode and delivers it once', async () => {
  const { doctor, threadId } = await openThreadAsPatient();
  await setAirplaneMode(true);

  await sendText('Should I fast?');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(await listMessageTexts(doctor, threadId)).toEqual([]);
  await setAirplaneMode(false);

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('Should I fast?')).toHaveLength(1);
  expect(await listMessageTexts(doctor, threadId)).toEqual(['Should I fast?']);
});

test('shows a message as queued after an offline restart', async () => {
  await restartWithQueuedMessage();

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('delivers a message once after an offline restart', async () => {
  const { doctor, threadId } = await restartWithQueuedMessage();

  await setAirplaneMode(false);

  await screen.findByLabelText('Sent');
  expect(await listMessageTexts(doctor, threadId)).toEqual(['Should I fast?']);
});

test('loads the 60 messages that arrived while offline, in order', async () => {
  const { doctor, threadId } = await openThreadAsPatient();
  await setAirplaneMode(true);
  await sendMessages(api, doctor, threadId, buildNumberedTexts(60));

  await setAirplaneMode(false);

  await screen.findByText('Message 60');
  const { items } = queryClient.getQueryData(chatKeys.messages(threadId)).pages[0];
  expect(items.map(({ text }) => text).reverse()).toEqual(buildNumberedTexts(60));
});

test('keeps typed text through a restart', async () => {
  const { appointmentId } = await openThreadAsPatient();
  await fillField('Message', 'Half a question');

  await restartApp();
  await openScreen(ROUTES.THREAD, { appointmentId });

  expect(await screen.findByDisplayValue('Half a question')).toBeOnTheScreen();
});

test('asks before leaving a thread with an unsent photo', async () => {
  await openThreadAsPatient();
  await attachFile({ buttonName: 'Add a photo', source: 'Choose a photo', file: SAMPLE_IMAGE });
  await screen.findByText('Photo ready to send');

  await pressButton('Back');

  expect(await screen.findByText('Discard this photo?')).toBeOnTheScreen();
});

test('keeps an unsent photo when the thread closes', async () => {
  const { doctor, appointmentId } = await openThreadAsPatient();
  await attachFile({ buttonName: 'Add a photo', source: 'Choose a photo', file: SAMPLE_IMAGE });
  await screen.findByText('Photo ready to send');

  await doctor.post(`/appointments/${appointmentId}/cancel`);

  expect(await screen.findByText('Photo not sent')).toBeOnTheScreen();
});

test('names the limit and disables Send for a message over 4,000 characters', async () => {
  await openThreadAsPatient();

  await fillField('Message', 'a'.repeat(4001));

  expect(screen.getByText('Use 4,000 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test("a closed thread leads the patient to the doctor's profile", async () => {
  const { doctor, appointmentId } = await openThreadAsPatient();
  await doctor.post(`/appointments/${appointmentId}/cancel`);

  await pressButton('Book a visit');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'DoctorProfile',
    params: { doctorId: doctor.user.id },
  });
});

async function renderDoctorWithUnreadMessages() {
  const { patient, doctor, threadId } = await createThread(api);
  await renderApp(doctor);
  await sendMessages(api, patient, threadId, ['Hello', 'Are you there?']);
  return doctor;
}

test('counts unread messages on the tab', async () => {
  await renderDoctorWithUnreadMessages();

  expect(await screen.findByRole('tab', { name: 'Chats, 2 new' })).toBeOnTheScreen();
});

test("opening a thread clears the tab's count", async () => {
  const doctor = await renderDoctorWithUnreadMessages();
  await userEvent.press(await screen.findByRole('tab', { name: 'Chats, 2 new' }));

  await pressButton(/^Amna Riaz, 2 unread messages, Are you there\?/);
  await waitFor(async () =>
    expect(await doctor.get('/threads/unread-count')).toEqual({ count: 0 }),
  );
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
});
