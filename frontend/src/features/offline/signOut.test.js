import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  getAllScheduledNotificationsAsync,
  getPresentedNotificationsAsync,
} from 'expo-notifications';

import { signOut } from '@/features/auth/api/authQueries';
import { ROUTES } from '@/navigation/routes';
import { getAdapters } from '@/services/adapters';
import { runBackgroundJobs } from '@/services/backgroundJobs';
import { startSession } from '@/services/session';
import { fillField, pressButton } from '@test/actions';
import { readStoredJson, setAirplaneMode, waitForSynchronization } from '@test/connection';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createThread, listMessageTexts, sendMessages } from '../../../dev/testData/chat';
import { issuePrescription } from '../../../dev/testData/prescriptions';

async function queueMessageOffline({ appointmentId }) {
  await openScreen(ROUTES.THREAD, { appointmentId });
  await fillField('Message', 'Should I fast?');
  await setAirplaneMode(true);
  await pressButton('Send');
  await screen.findByText('Waiting to send');
}

async function waitForPush(userId, kind) {
  await waitFor(async () =>
    expect((await api.get('/dev/notifications')).items).toContainEqual(
      expect.objectContaining({ userId, kind }),
    ),
  );
}

test('warns that signing out deletes an unsent message', async () => {
  const thread = await createThread(api);
  await renderApp(thread.patient);
  await queueMessageOffline(thread);
  await pressButton('Back');

  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));
  await pressButton('Sign out');

  expect(
    await screen.findByText("1 message hasn't been sent. Signing out deletes it."),
  ).toBeOnTheScreen();
});

test('leaves nothing of the first user stored, sent, scheduled or pushed for the next one', async () => {
  const thread = await createThread(api);
  const { patient, doctor, threadId } = thread;
  await issuePrescription(patient, doctor);
  await renderApp(patient);
  await openScreen(ROUTES.PRESCRIPTIONS);
  await waitFor(async () => expect(await readStoredJson()).toContain('Metformin'));
  await act(() => runBackgroundJobs(getAdapters()));
  expect(await getAllScheduledNotificationsAsync()).not.toEqual([]);
  expect(await getPresentedNotificationsAsync()).not.toEqual([]);
  await queueMessageOffline(thread);
  const deleteExportedFiles = jest.spyOn(getAdapters().printing, 'deleteExportedFiles');
  const nextPatient = await api.createPatient({ name: 'Bushra Ali' });

  await act(signOut);
  await setAirplaneMode(false);
  await act(() => startSession(nextPatient));
  await waitForSynchronization();
  await sendMessages(api, doctor, threadId, ['Are you there?']);
  await waitForPush(patient.user.id, 'message_received');

  expect(screen.queryAllByText(/Amna|Sara Khan|Metformin|fast\?/)).toEqual([]);
  expect(await readStoredJson()).not.toMatch(/Amna|Sara Khan|Metformin|fast\?/);
  expect(deleteExportedFiles).toHaveBeenCalled();
  expect(await listMessageTexts(doctor, threadId)).toEqual(['Are you there?']);
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
  expect(await getPresentedNotificationsAsync()).toEqual([]);
});
