import { getAllScheduledNotificationsAsync } from 'expo-notifications';

import { getAdapters } from '@/services/adapters';
import { runBackgroundJobs } from '@/services/backgroundJobs';
import { endSession, startSession } from '@/services/session';
import { addDaysToDate, getToday, toInstant } from '@/utils/dates';
import { setPermissionStatus } from '@test/__mocks__/expo-notifications';
import { api } from '@test/renderApp';

import { fetchReminders } from './api/reminderQueries';
import { reconcileReminders } from './reconciliation';
import { bookAppointment } from '../../../dev/testData/appointments';
import { addMedication, moveReminders } from '../../../dev/testData/medications';
import { createDoctor } from '../../../dev/testData/professionals';

async function runBackgroundTask(account) {
  await startSession(account);
  await runBackgroundJobs(getAdapters());
  return getAllScheduledNotificationsAsync();
}

beforeEach(() => setPermissionStatus('granted'));

test('keeps a distant appointment among 60 pending notifications', async () => {
  const [patient, doctor] = await Promise.all([api.createPatient(), createDoctor(api)]);
  await bookAppointment(api, patient, doctor, {
    start: toInstant(addDaysToDate(getToday(), 25), '10:00'),
  });
  for (const minute of ['00', '10', '20', '30']) {
    const medication = await addMedication(patient, {
      stopDate: addDaysToDate(getToday(), 29),
      schedule: { type: 'daily', amounts: { morning: 1, noon: 1, night: 1 } },
    });
    await moveReminders(patient, medication, {
      morning: `08:${minute}`,
      noon: `14:${minute}`,
      night: `22:${minute}`,
    });
  }

  const titles = (await runBackgroundTask(patient)).map(({ content }) => content.title);

  expect(titles).toHaveLength(60);
  expect(titles.filter((title) => title !== 'Time for your medicines')).toEqual([
    'You have a visit tomorrow',
    'Your visit starts within an hour',
    'Open Nabz to keep your reminders',
  ]);
});

test('a pending notification opens the dose list', async () => {
  const patient = await api.createPatient();
  await addMedication(patient);

  const [request] = await runBackgroundTask(patient);

  expect(request.content.data).toEqual({
    routeName: 'TodaysDoses',
    params: { patientId: patient.user.patientId },
  });
});

test('a pending notification names no drug or dose', async () => {
  const patient = await api.createPatient();
  await addMedication(patient, { drug: 'Metformin', dose: '500 mg' });

  const [request] = await runBackgroundTask(patient);

  expect(JSON.stringify(request)).not.toMatch(/Metformin|500\smg|tablet/);
});

test('schedules nothing without permission', async () => {
  setPermissionStatus('denied');
  const patient = await api.createPatient();
  await addMedication(patient);

  expect(await runBackgroundTask(patient)).toEqual([]);
});

test('sign-out cancels every reminder', async () => {
  const patient = await api.createPatient();
  await addMedication(patient);
  await runBackgroundTask(patient);

  await endSession();

  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
});

test('a reply that arrives after sign-out schedules no reminder', async () => {
  const patient = await api.createPatient();
  await addMedication(patient);
  await startSession(patient);
  const lateReply = await fetchReminders();

  await endSession();
  await reconcileReminders(patient.user.id, lateReply);

  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
});
