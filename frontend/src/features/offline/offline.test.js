import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { pressButton } from '@test/actions';
import {
  readStoredJson,
  restartApp,
  setAirplaneMode,
  waitForSynchronization,
} from '@test/connection';
import { api, openScreen, renderApp } from '@test/renderApp';

import { buildNumberedTexts, createThread, sendMessages } from '../../../dev/testData/chat';

const ALLERGY = { substance: 'Penicillin', reaction: 'Rash', severity: 'severe' };

function openOwnAllergies() {
  return openScreen(ROUTES.TABS, {
    screen: ROUTES.MEDICAL_HISTORY,
    params: { section: 'allergies' },
  });
}

async function reopenAllergiesOffline() {
  await renderApp(await api.createPatient({ allergies: [ALLERGY] }));
  await openOwnAllergies();
  await screen.findByText('Penicillin');
  await setAirplaneMode(true);
  await restartApp();
  await openOwnAllergies();
}

test("shows a patient's records on a cold start in airplane mode", async () => {
  await reopenAllergiesOffline();

  expect(await screen.findByText('Penicillin')).toBeOnTheScreen();
});

test('says when the stored records were updated', async () => {
  await reopenAllergiesOffline();

  expect(
    await screen.findByText(/^You're offline. Last updated: \w+, \d+:\d\d [ap]m$/),
  ).toBeOnTheScreen();
});

test("stores a doctor's chats but no patient record", async () => {
  const { patient, doctor, threadId } = await createThread(api);
  const { patientId } = patient.user;
  await patient.post(`/patients/${patientId}/allergies`, ALLERGY);
  await sendMessages(api, patient, threadId, ['Should I fast?']);
  await renderApp(doctor);

  await userEvent.press(await screen.findByRole('tab', { name: /^Chats/ }));
  await screen.findByText('Should I fast?');
  await openScreen(ROUTES.PATIENT_HISTORY, { patientId, section: 'allergies' });
  await screen.findByText('Penicillin');

  expect(await readStoredJson()).toContain('Should I fast?');
  expect(await readStoredJson()).not.toContain('Penicillin');
});

test('stores only the first page of a list', async () => {
  const { patient, doctor, threadId } = await createThread(api);
  await sendMessages(api, doctor, threadId, buildNumberedTexts(101));
  await renderApp(patient);
  await openScreen(ROUTES.THREAD, { threadId });
  await screen.findByText('Message 101');
  // A read receipt that arrives during a fetch restarts it with the pages already loaded.
  await waitFor(async () =>
    expect(await patient.get('/threads/unread-count')).toEqual({ count: 0 }),
  );
  await waitForSynchronization();

  await pressButton('Show earlier messages');
  await waitFor(() => expect(screen.queryByText('Show earlier messages')).not.toBeOnTheScreen());

  expect(await readStoredJson()).toContain('"Message 2"');
  expect(await readStoredJson()).not.toContain('"Message 1"');
});
