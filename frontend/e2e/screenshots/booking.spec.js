const { bookAppointment, getDateAhead, settlePayment } = require('../../dev/testData/appointments');
const { buildDailyHours, createDoctor } = require('../../dev/testData/professionals');
const { getButton, getText, openScreen, openTab } = require('../support/actions');
const { openWallet } = require('../support/checkout');
const { test } = require('../support/fixtures');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

const START = `${getDateAhead(2)}T05:00:00Z`;
const HOURS = [
  ...buildDailyHours({ startTime: '09:30', endTime: '11:00' }),
  ...buildDailyHours({ startTime: '17:00', endTime: '19:30' }),
];

test('booking and checkout', async ({ api, openApp }) => {
  const doctor = await createDoctor(api, { hours: HOURS });
  const patient = await api.createPatient();
  const page = await openApp(patient);
  const getLatestPayment = async () => (await patient.get('/payments')).items[0];
  await openTab(page, 'Visits');
  await captureScreen(page, 'appointments-empty');
  await openScreen(page, 'Booking', { doctorId: doctor.user.id, start: START });
  await getText(page, 'Morning').waitFor();
  await captureScreen(page, 'booking');
  await getText(page, 'Call 1122').scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-terms');

  const wallet = await openWallet(page);
  await getButton(wallet, 'Decline').waitFor();
  await wallet.screenshot({ path: 'screenshots/checkout-test-wallet.png' });
  await captureScreen(page, 'checkout-waiting');
  await getButton(wallet, 'Decline').click({ noWaitAfter: true });
  await getText(page, 'Payment failed').waitFor();
  await captureScreen(page, 'checkout-failed');

  await getButton(page, 'Book again').click();
  await openWallet(page);
  const payment = await getLatestPayment();
  await api.put('/dev/clock', { offsetSeconds: 130 });
  await getButton(page, 'Check again').waitFor();
  await captureScreen(page, 'checkout-still-pending');
  await api.put('/dev/clock', { offsetSeconds: 660 });
  await getButton(page, 'Check again').click();
  await getButton(page, 'Book again').waitFor();
  await captureScreen(page, 'checkout-expired');
  await settlePayment(api, patient, payment.id);
  await getText(page, 'Your visit is confirmed').waitFor();
  await captureScreen(page, 'checkout-paid-late');
});

test("a patient's visits", async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openTab(page, 'Visits');
  await captureScreen(page, 'appointments-upcoming');
  await page.getByRole('button', { name: 'Confirmed' }).first().click();
  await getButton(page, 'Cancel visit').waitFor();
  await captureScreen(page, 'appointment-confirmed');
  await getButton(page, 'Cancel visit').click();
  await captureScreen(page, 'appointment-cancel');
  await getButton(page, 'Keep visit').click();
  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('radio', { name: /pm$/ }).first().click();
  await captureScreen(page, 'appointment-reschedule');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Past' }).click();
  await page.getByRole('button', { name: 'Completed' }).first().click();
  await getButton(page, 'Book again').waitFor();
  await captureScreen(page, 'appointment-completed');
  await getButton(page, "This visit didn't happen").click();
  await captureScreen(page, 'appointment-report');
  await getButton(page, 'Not now').click();
  await captureQueryStates(page, 'appointment');
});

test("a doctor's visits", async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openScreen(page, 'DoctorAppointments');
  await captureScreen(page, 'appointments-doctor');
  await captureQueryStates(page, 'appointments');
});

test("a doctor's visit in progress", async ({ api, openApp }) => {
  const doctor = await createDoctor(api);
  const { id } = await bookAppointment(api, await api.createPatient(), doctor, {
    reason: 'Palpitations at night',
  });
  await api.put('/dev/clock', { offsetSeconds: 3700 });
  const page = await openApp(doctor);
  await openScreen(page, 'AppointmentDetail', { appointmentId: id });
  await getButton(page, 'Complete visit').waitFor();
  await captureScreen(page, 'appointment-doctor');
});

test('payments', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'Payments');
  await captureScreen(page, 'payments');
  await page.getByRole('button', { name: 'Refunded' }).click();
  await captureScreen(page, 'receipt');
  await captureQueryStates(page, 'receipt');
});
