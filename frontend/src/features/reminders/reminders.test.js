import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  cancelAllScheduledNotificationsAsync,
  getAllScheduledNotificationsAsync,
} from 'expo-notifications';

import { ROUTES } from '@/navigation/routes';
import { getAdapters } from '@/services/adapters';
import { addDaysToDate, getToday, toPakistanTime } from '@/utils/dates';
import { setPermissionStatus } from '@test/__mocks__/expo-notifications';
import { pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { addDueMedication, addMedication } from '../../../dev/testData/medications';
import { editPrescribedItem } from '../../../dev/testData/orders';
import { buildItem, createPrescribedPatient } from '../../../dev/testData/prescriptions';

const COURSE_DATE = addDaysToDate(getToday(), 2);
const ONE_DAY_COURSE = { startDate: COURSE_DATE, stopDate: COURSE_DATE };

function expectPendingDoseTimes(expectedTimes) {
  return waitFor(async () => {
    const times = (await getAllScheduledNotificationsAsync())
      .filter(({ content }) => content.data.routeName === ROUTES.TODAYS_DOSES)
      .map(({ trigger }) => toPakistanTime(trigger.date));
    expect(times.sort()).toEqual(expectedTimes);
  });
}

async function launchWithOneDayCourse() {
  const patient = await api.createPatient();
  await addMedication(patient, ONE_DAY_COURSE);
  await renderApp(patient);
  await expectPendingDoseTimes(['08:00', '22:00']);
}

beforeEach(() => setPermissionStatus('granted'));

test("a doctor's dose edit reaches the patient's pending reminders", async () => {
  const { patient, doctor, prescription } = await createPrescribedPatient(api, {
    items: [buildItem(ONE_DAY_COURSE)],
  });
  await renderApp(patient);
  await expectPendingDoseTimes(['08:00', '22:00']);

  await editPrescribedItem(doctor, prescription, {
    ...ONE_DAY_COURSE,
    schedule: { type: 'daily', amounts: { morning: 2, noon: 1 } },
  });

  await expectPendingDoseTimes(['08:00', '14:00']);
});

test('two launches restore an emptied schedule without duplicates', async () => {
  await launchWithOneDayCourse();
  screen.unmount();
  await cancelAllScheduledNotificationsAsync();

  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    await renderApp();
    await screen.findByRole('tab', { name: 'More' });
    await expectPendingDoseTimes(['08:00', '22:00']);
    screen.unmount();
  }
});

test('switching medication reminders off cancels them', async () => {
  await launchWithOneDayCourse();
  await openScreen(ROUTES.REMINDER_SETTINGS);

  fireEvent(await screen.findByRole('switch', { name: 'Medicines' }), 'valueChange', false);

  await expectPendingDoseTimes([]);
});

test('the settings lead to the exact-alarm setting where the phone has one', async () => {
  const { reminderScheduler } = getAdapters();
  const replacedProperty = jest.replaceProperty(reminderScheduler, 'hasExactAlarmSetting', true);
  const openSetting = jest
    .spyOn(reminderScheduler, 'openExactAlarmSetting')
    .mockResolvedValueOnce();
  await renderApp(await api.createPatient());
  await openScreen(ROUTES.REMINDER_SETTINGS);

  await pressButton(/Get reminders on time/);

  await waitFor(() => expect(openSetting).toHaveBeenCalledTimes(1));
  replacedProperty.restore();
});

test('without permission an in-app reminder opens the dose list', async () => {
  setPermissionStatus('denied');
  const patient = await api.createPatient();
  await addDueMedication(patient);
  await renderApp(patient);

  await pressButton("See what's due");

  expect(await screen.findByText('0 of 1 taken')).toBeOnTheScreen();
});

test('a taken dose shows in the dose record', async () => {
  const patient = await api.createPatient();
  await addDueMedication(patient);
  await renderApp(patient);
  await openScreen(ROUTES.TODAYS_DOSES);

  await pressButton(/^Take Metformin 500 mg/);
  await screen.findByText('Taken');
  await pressButton('Dose record');

  expect(await screen.findByText('100% taken')).toBeOnTheScreen();
});
