import { screen, userEvent } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { formatDateWithWeekday } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { chooseRadio, fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import {
  bookAppointment,
  createParticipants,
  listOpenStarts,
  MONDAY,
  MONDAY_HOURS,
  MONDAY_SLOT,
} from '../../../dev/testData/appointments';
import { createDoctor } from '../../../dev/testData/professionals';

let patient;
let doctor;

beforeEach(async () => {
  ({ patient, doctor } = await createParticipants(api, { hours: MONDAY_HOURS }));
});

async function selectMondaySlot(time) {
  const dayPattern = formatDateWithWeekday(MONDAY, 'long').replace(/\s/g, '\\s');
  await chooseRadio(new RegExp(`^${dayPattern}`));
  await chooseRadio(time);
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

test("states a doctor's only mode instead of offering a choice", async () => {
  const virtualDoctor = await createDoctor(api, { modes: ['virtual'] });
  await renderApp(patient);

  await openScreen(ROUTES.BOOKING, { doctorId: virtualDoctor.user.id });

  expect(await screen.findByText('Video only')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Video' })).not.toBeOnTheScreen();
});

describe('with an unpaid hold', () => {
  beforeEach(async () => {
    const hold = { start: MONDAY_SLOT, reason: 'Heartburn', isPaid: false };
    await bookAppointment(api, patient, doctor, hold);
    await renderApp(patient);
    await openScreen(ROUTES.BOOKING, { doctorId: doctor.user.id });
  });

  test('the booking screen names the held time', async () => {
    expect(
      await screen.findByText(/^We're still holding Mon \d+ \w+, 10:00 am for you/),
    ).toBeOnTheScreen();
  });

  test('finishing it opens the visit when the typed reason is the saved one', async () => {
    await fillField('Reason for the visit', 'Heartburn ');

    await pressButton('Finish that booking');

    expect(await screen.findByRole('button', { name: 'Cancel visit' })).toBeOnTheScreen();
  });

  test('finishing it asks first when another reason is typed', async () => {
    await fillField('Reason for the visit', 'Headache');

    await pressButton('Finish that booking');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

test('offers doctors of the same specialty after the doctor cancels', async () => {
  const urologist = await createDoctor(api, { specialty: 'urology' });
  const { id } = await bookAppointment(api, patient, urologist);
  await urologist.post(`/appointments/${id}/cancel`);
  await renderApp(patient);
  await openScreen(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id });

  await pressButton('Find another doctor');

  expect(await screen.findByRole('radio', { name: 'Urology' })).toBeChecked();
});

describe('after the doctor cancels, another booking keeps the family member and the reason', () => {
  beforeAll(() => createDoctor(api, { name: 'Nadia Qizilbash' }));

  beforeEach(async () => {
    const child = await patient.post('/patients', {
      name: 'Zara Riaz',
      dob: '2020-03-01',
      sex: 'female',
    });
    const { id } = await bookAppointment(api, patient, doctor, {
      patientId: child.id,
      reason: 'Palpitations',
    });
    await doctor.post(`/appointments/${id}/cancel`);
    await renderApp(patient);
    await openScreen(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id });
    await pressButton('Find another doctor');
    await fillField('Name or specialty', 'Qizilbash');
    await screen.findByText(/^[12] doctors?$/);
  });

  /** The iOS and Android runs share a server, so the doctor can be listed twice. */
  async function pressFirstButton(name) {
    await userEvent.press((await screen.findAllByRole('button', { name }))[0]);
  }

  async function expectPrefilledForm() {
    expect(await screen.findByLabelText('Reason for the visit')).toHaveDisplayValue('Palpitations');
    expect(await screen.findByText(/Zara Riaz/)).toBeOnTheScreen();
  }

  test('from the search results', async () => {
    await pressFirstButton(/Book.*Nadia Qizilbash/i);

    await expectPrefilledForm();
  });

  test("from the doctor's profile", async () => {
    await pressFirstButton('Dr. Nadia Qizilbash');
    await pressButton('Book a visit');

    await expectPrefilledForm();
  });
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
  await chooseRadio('Upcoming');
  await pressButton(/Amna Riaz/);

  await pressButton('Cancel visit');

  expect(
    await screen.findByText('The patient will be told, and refunded Rs 2,000 in full.'),
  ).toBeOnTheScreen();
});

test('leaves for another doctor without asking to discard the typed reason', async () => {
  const doctorWithoutHours = await createDoctor(api, { hours: [] });
  await renderApp(patient);
  await openScreen(ROUTES.BOOKING, { doctorId: doctorWithoutHours.user.id });
  await fillField('Reason for the visit', 'Palpitations');

  await pressButton('Find another doctor');

  expect(await screen.findByLabelText('Name or specialty')).toBeOnTheScreen();
});
