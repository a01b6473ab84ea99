import { screen, userEvent } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { formatDateWithWeekday } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import {
  bookAppointment,
  createParticipants,
  listOpenStarts,
  MONDAY,
  MONDAY_HOURS,
  MONDAY_SLOT,
} from '../../../dev/testData/appointments';

let patient;
let doctor;

beforeEach(async () => {
  ({ patient, doctor } = await createParticipants(api, { hours: MONDAY_HOURS }));
});

async function selectMondaySlot(time) {
  const day = new RegExp(`^${formatDateWithWeekday(MONDAY, 'long')}`);
  await userEvent.press(await screen.findByRole('radio', { name: day }));
  await userEvent.press(await screen.findByRole('radio', { name: time }));
}

async function approveInWallet(checkoutUrl) {
  await api.post(`/dev/charges/${checkoutUrl.split('/').pop()}/callback`, { status: 'paid' });
  return { type: 'success', url: 'nabz://checkout' };
}

test('acceptance check 3: a paid booking is confirmed and its slot disappears', async () => {
  openAuthSessionAsync.mockImplementationOnce(approveInWallet);
  await renderApp(patient);
  await openScreen(ROUTES.BOOKING, { doctorId: doctor.user.id });

  await selectMondaySlot('10:00 am');
  await pressButton('Continue to pay');

  expect(await screen.findByText('Your visit is confirmed')).toBeOnTheScreen();
  expect((await doctor.get('/appointments')).items).toMatchObject([
    { start: MONDAY_SLOT, status: 'confirmed' },
  ]);
  expect(await listOpenStarts(await api.createPatient(), doctor)).not.toContain(MONDAY_SLOT);
});

test('moves a visit to the chosen slot', async () => {
  const { id } = await bookAppointment(api, patient, doctor, { start: MONDAY_SLOT });
  await renderApp(patient);
  await openScreen(ROUTES.RESCHEDULE, { appointmentId: id });

  await selectMondaySlot('10:30 am');
  await pressButton(/^Move to/);

  await screen.findByText('Your visit has been moved');
  expect((await patient.get(`/appointments/${id}`)).start).toBe(`${MONDAY}T05:30:00Z`);
});

test('offers no second move for a visit that was already moved', async () => {
  const { id } = await bookAppointment(api, patient, doctor, { start: MONDAY_SLOT });
  await patient.post(`/appointments/${id}/reschedule`, { start: `${MONDAY}T05:30:00Z` });
  await renderApp(patient);

  await openScreen(ROUTES.RESCHEDULE, { appointmentId: id });

  expect(await screen.findByText(/^A visit can be moved only once/)).toBeOnTheScreen();
});

test('tells a doctor that cancelling refunds the patient', async () => {
  await bookAppointment(api, patient, doctor, { start: MONDAY_SLOT });
  await renderApp(doctor);
  await openScreen(ROUTES.DOCTOR_APPOINTMENTS);
  await userEvent.press(await screen.findByRole('radio', { name: 'Upcoming' }));
  await pressButton(/Amna Riaz/);

  await pressButton('Cancel visit');

  expect(
    await screen.findByText('The patient will be told, and refunded Rs 2,000 in full.'),
  ).toBeOnTheScreen();
});
