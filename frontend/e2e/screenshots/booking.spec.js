const {
  bookAppointment,
  buyPlan,
  createLongNamedParticipants,
  getDateAhead,
  setServerTime,
  settlePayment,
} = require('../../dev/testData/appointments');
const { buildDailyHours } = require('../../dev/testData/professionals');
const { getButton, getSheet, getText, openScreen, openTab } = require('../support/actions');
const { openWallet } = require('../support/checkout');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

const START = `${getDateAhead(2)}T05:00:00Z`;
const HOURS = [
  ...buildDailyHours({ startTime: '09:30', endTime: '11:00' }),
  ...buildDailyHours({ startTime: '17:00', endTime: '19:30' }),
];

test('booking', async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api, { hours: HOURS });
  const page = await openApp(patient);
  await openTab(page, 'Visits');
  await captureScreen(page, 'appointments-empty');
  await openScreen(page, 'Booking', { doctorId: doctor.user.id, start: START });
  await getText(page, 'Morning').waitFor();
  await captureScreen(page, 'booking');
  await page.getByText('You can move a visit once').scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-terms');
  await bookAppointment(api, patient, doctor, { start: START, isPaid: false });
  await page.getByRole('radio', { name: 'Clinic' }).click();
  await getButton(page, 'Finish that booking').waitFor();
  await captureScreen(page, 'booking-empty');
});

test('checkout', async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api, { hours: HOURS });
  const page = await openApp(patient);
  await openScreen(page, 'Booking', { doctorId: doctor.user.id, start: START });
  const wallet = await openWallet(page);
  await captureScreen(page, 'checkout-waiting');
  await getButton(wallet, 'Decline').click({ noWaitAfter: true });
  await getText(page, 'Payment failed').waitFor();
  await captureScreen(page, 'checkout-failed');

  await getButton(page, 'Book again').click();
  await openWallet(page);
  const [payment] = (await patient.get('/payments')).items;
  await setServerTime(api, payment.createdAt, 3);
  await getButton(page, 'Check again').waitFor();
  await captureScreen(page, 'checkout-still-pending');
  await setServerTime(api, payment.createdAt, 11);
  await getButton(page, 'Check again').click();
  await getButton(page, 'Book again').waitFor();
  await captureScreen(page, 'checkout-expired');
  await settlePayment(api, patient, payment.id);
  await getText(page, 'Your visit is confirmed').waitFor();
  await captureScreen(page, 'checkout-paid-late');
});

test("a patient's upcoming visit", async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api, { hours: HOURS });
  await bookAppointment(api, patient, doctor, { start: START, reason: 'Heartburn after meals' });
  const laterStart = `${getDateAhead(5)}T12:00:00Z`;
  await bookAppointment(api, patient, doctor, { start: laterStart, isPaid: false });
  const page = await openApp(patient);
  await openTab(page, 'Visits');
  await captureScreen(page, 'appointments-upcoming');
  await page.getByRole('button', { name: 'Confirmed' }).click();
  await getButton(page, 'Cancel visit').waitFor();
  await captureScreen(page, 'appointment-confirmed');
  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('radio', { name: /pm$/ }).first().click();
  await captureScreen(page, 'appointment-reschedule');
  await getButton(page, 'Back').click();
  await getButton(page, 'Cancel visit').click();
  await captureScreen(page, 'appointment-cancel');
  await getButton(getSheet(page, 'Cancel this visit?'), 'Cancel visit').click();
  await getText(page, 'Refunded').waitFor();
  await captureScreen(page, 'appointment-cancelled');
});

test("a patient's completed visit", async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openTab(page, 'Visits');
  await page.getByRole('radio', { name: 'Past' }).click();
  await page.getByRole('button', { name: 'Completed' }).first().click();
  await getButton(page, 'Book again').waitFor();
  await captureScreen(page, 'appointment-completed');
  await getButton(page, "This visit didn't happen").click();
  await captureScreen(page, 'appointment-report');
});

test("a doctor's visits", async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api);
  const { start } = await bookAppointment(api, patient, doctor, {
    reason: 'Palpitations at night',
  });
  await setServerTime(api, start, 20);
  const page = await openApp(doctor);
  await openScreen(page, 'DoctorAppointments', { scope: 'past' });
  await captureScreen(page, 'appointments-doctor-empty');
  await page.getByRole('radio', { name: 'Today' }).click();
  await captureScreen(page, 'appointments-doctor');
  await page.getByRole('button', { name: 'Confirmed' }).click();
  await captureScreen(page, 'appointment-doctor');
  await getButton(page, 'Complete visit').click();
  await captureScreen(page, 'appointment-complete');
  await getButton(page, 'Not yet').click();
  await getButton(page, "Patient didn't attend").click();
  await captureScreen(page, 'appointment-no-show');
});

test('payments', async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api, { hours: HOURS });
  const page = await openApp(patient);
  await openScreen(page, 'Payments');
  await captureScreen(page, 'payments-empty');
  await buyPlan(api, patient);
  const { id } = await bookAppointment(api, patient, doctor, { start: START });
  await patient.post(`/appointments/${id}/cancel`);
  await bookAppointment(api, patient, doctor);
  await getText(page, 'Refunded').waitFor();
  await captureScreen(page, 'payments');
  await page.getByRole('button', { name: 'Refunded' }).click();
  await captureScreen(page, 'receipt');
});
