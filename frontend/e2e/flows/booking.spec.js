const {
  bookAppointment,
  createParticipants,
  listOpenStarts,
  MONDAY,
  MONDAY_HOURS,
  MONDAY_SLOT,
  setServerTime,
  settlePayment,
} = require('../../dev/testData/appointments');
const { getButton, getSheet, getText, openScreen, openTab } = require('../support/actions');
const { openWallet, payInWallet } = require('../support/checkout');
const { expect, test } = require('../support/fixtures');

const getOption = (page, name) => page.getByRole('radio', { name });

function createMondayParticipants(api, doctorOptions) {
  return createParticipants(api, { hours: MONDAY_HOURS, ...doctorOptions });
}

async function selectMonday(page) {
  const dayAndMonth = new Date(MONDAY).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  await getOption(page, `Monday ${dayAndMonth}`).click();
}

async function openMondaySlots(page, doctor) {
  await openScreen(page, 'Booking', { doctorId: doctor.user.id });
  await selectMonday(page);
  return page;
}

async function selectMondaySlot(page, doctor) {
  await getOption(await openMondaySlots(page, doctor), '10:00 am').click();
  return page;
}

test('acceptance check 3: a paid booking is confirmed and its slot disappears', async ({
  api,
  openApp,
}) => {
  const { patient, doctor } = await createMondayParticipants(api);
  const page = await selectMondaySlot(await openApp(patient), doctor);

  await payInWallet(page);

  await expect(getText(page, 'Your visit is confirmed')).toBeVisible();
  await getButton(page, 'View visit').click();
  await expect(getButton(page, 'Cancel visit')).toBeVisible();
  await expect(getText(page, 'Confirmed')).toBeVisible();
  const otherPage = await openMondaySlots(await openApp(await api.createPatient()), doctor);
  await expect(getOption(otherPage, '10:30 am')).toBeVisible();
  await expect(getOption(otherPage, '10:00 am')).toHaveCount(0);
});

test('acceptance check 4: a failed payment opens the slot again', async ({ api, openApp }) => {
  const { patient, doctor } = await createMondayParticipants(api, { fee: 2001 });
  const page = await selectMondaySlot(await openApp(patient), doctor);

  await payInWallet(page);

  await expect(getText(page, 'Payment failed')).toBeVisible();
  expect((await patient.get('/payments')).items[0].status).toBe('failed');
  const otherPage = await openMondaySlots(await openApp(await api.createPatient()), doctor);
  await expect(getOption(otherPage, '10:00 am')).toBeVisible();
});

test('reaches the wallet from Home in four taps, one of which chooses the time', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createPatient());

  await getButton(page, 'Find a doctor').click();
  await page
    .getByRole('button', { name: /[ap]m, book Dr\./ })
    .first()
    .click();
  await getOption(page, /[ap]m$/)
    .last()
    .click();
  const wallet = await openWallet(page);

  await expect(getButton(wallet, 'Approve payment')).toBeVisible();
});

test('reloads the slots when another patient was faster', async ({ api, openApp }) => {
  const { patient, doctor } = await createMondayParticipants(api);
  const page = await selectMondaySlot(await openApp(patient), doctor);
  await bookAppointment(api, await api.createPatient(), doctor, { start: MONDAY_SLOT });

  await getButton(page, 'Continue to pay').click();

  await expect(getText(page, 'That time is already taken. Choose another.')).toBeVisible();
  await expect(getOption(page, '10:00 am')).toHaveCount(0);
});

test('books for a family member, whom the doctor then sees', async ({ api, openApp }) => {
  const { patient, doctor } = await createMondayParticipants(api);
  await patient.post('/patients', { name: 'Riaz Ahmed', dob: '1955-02-01', sex: 'male' });
  const doctorPage = await openApp(doctor);
  await openScreen(doctorPage, 'DoctorAppointments');
  await getOption(doctorPage, 'Upcoming').click();
  const page = await selectMondaySlot(await openApp(patient), doctor);

  await getButton(page, 'Change patient').click();
  await getOption(page, 'Riaz Ahmed').click();
  await payInWallet(page);

  await expect(getText(doctorPage, 'Riaz Ahmed')).toBeVisible();
});

test('pays at the second attempt after closing the wallet', async ({ api, openApp }) => {
  const { patient, doctor } = await createMondayParticipants(api);
  const page = await selectMondaySlot(await openApp(patient), doctor);
  await (await openWallet(page)).close();
  await expect(page.getByRole('timer')).toContainText(/9:\d\d/);

  await payInWallet(page, 'Open the wallet again');

  await expect(getText(page, 'Your visit is confirmed')).toBeVisible();
});

test('closes a second wallet when the first attempt turns out to be paid', async ({
  api,
  openApp,
}) => {
  const { patient, doctor } = await createMondayParticipants(api);
  const page = await selectMondaySlot(await openApp(patient), doctor);
  await (await openWallet(page)).close();
  const [firstPayment] = (await patient.get('/payments')).items;
  const secondWallet = await openWallet(page, 'Open the wallet again');

  await settlePayment(api, patient, firstPayment.id);

  await expect(getText(page, 'Your visit is confirmed')).toBeVisible();
  await expect.poll(() => secondWallet.isClosed()).toBe(true);
});

test('booking again after a failed payment shows the same slot as chosen', async ({
  api,
  openApp,
}) => {
  const { patient, doctor } = await createMondayParticipants(api, { fee: 2001 });
  const page = await selectMondaySlot(await openApp(patient), doctor);
  await payInWallet(page);

  await getButton(page, 'Book again').click();

  await expect(getOption(page, '10:00 am')).toBeChecked();
});

test('leads back to an unpaid hold, whose slot is no longer listed', async ({ api, openApp }) => {
  const { patient, doctor } = await createMondayParticipants(api);
  await bookAppointment(api, patient, doctor, { start: MONDAY_SLOT, isPaid: false });
  const page = await openMondaySlots(await openApp(patient), doctor);

  await getButton(page, 'Finish that booking').click();

  await expect(getButton(page, 'Pay Rs 2,000')).toBeVisible();
});

test('says that a payment is refunded when it arrives after the slot was taken', async ({
  api,
  openApp,
}) => {
  const { patient, doctor } = await createMondayParticipants(api);
  const page = await selectMondaySlot(await openApp(patient), doctor);
  await (await openWallet(page)).close();
  const [payment] = (await patient.get('/payments')).items;
  await setServerTime(api, payment.createdAt, 11);
  await bookAppointment(api, await api.createPatient(), doctor, { start: MONDAY_SLOT });

  await settlePayment(api, patient, payment.id);

  await expect(getText(page, 'Your payment arrived too late')).toBeVisible();
});

async function openCancellationSheet({ api, openApp }) {
  const { patient, doctor } = await createMondayParticipants(api);
  await bookAppointment(api, patient, doctor, { start: MONDAY_SLOT });
  const page = await openApp(patient);
  await openTab(page, 'Visits');
  await page.getByRole('button', { name: /Confirmed.*Dr\. Sara Khan/ }).click();
  await getButton(page, 'Cancel visit').click();
  return { page, sheet: getSheet(page, 'Cancel this visit?') };
}

test('shows the refund before a cancellation', async ({ api, openApp }) => {
  const { sheet } = await openCancellationSheet({ api, openApp });

  await expect(getText(sheet, "You'll get the full Rs 2,000 back in your wallet.")).toBeVisible();
});

test('refunds a cancellation made over 24 hours ahead', async ({ api, openApp }) => {
  const { page, sheet } = await openCancellationSheet({ api, openApp });

  await getButton(sheet, 'Cancel visit').click();

  await expect(getText(page, 'Refunded')).toBeVisible();
});

test('reschedules a visit', async ({ api, openApp }) => {
  const { patient, doctor } = await createMondayParticipants(api);
  const { id } = await bookAppointment(api, patient, doctor, { start: MONDAY_SLOT });
  const page = await openApp(patient);
  await openScreen(page, 'AppointmentDetail', { appointmentId: id });

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await selectMonday(page);
  await getOption(page, '10:30 am').click();
  await page.getByRole('button', { name: 'Move to' }).click();

  await expect(getText(page, 'Your visit has been moved')).toBeVisible();
  expect(await listOpenStarts(patient, doctor)).toContain(MONDAY_SLOT);
});

test('a doctor completes a visit that has started', async ({ api, openApp }) => {
  const { patient, doctor } = await createMondayParticipants(api);
  const { id } = await bookAppointment(api, patient, doctor, { start: MONDAY_SLOT });
  await setServerTime(api, MONDAY_SLOT);
  const page = await openApp(doctor);
  await openScreen(page, 'AppointmentDetail', { appointmentId: id });

  await getButton(page, 'Complete visit').click();
  await getButton(getSheet(page, 'Complete this visit?'), 'Complete visit').click();

  await expect(getText(page, 'Completed')).toBeVisible();
});

test('a phone in another zone also shows its own time', async ({ api, openApp }) => {
  const { patient, doctor } = await createMondayParticipants(api);
  const { id } = await bookAppointment(api, patient, doctor, { start: MONDAY_SLOT });
  const page = await openApp(patient, { timezoneId: 'Asia/Dubai' });

  await openScreen(page, 'AppointmentDetail', { appointmentId: id });

  await expect(page.getByText(/Your time: Mon \d+\s\w+, 9:00\sam/)).toBeVisible();
});

test('opens a listed visit while offline', async ({ api, openApp }) => {
  const { patient, doctor } = await createParticipants(api);
  await bookAppointment(api, patient, doctor, { mode: 'clinic' });
  const page = await openApp(patient);
  await getButton(page, 'View visit').waitFor();
  await page.context().setOffline(true);

  await getButton(page, 'View visit').click();

  await expect(getText(page, '14 Main Boulevard, Gulberg')).toBeVisible();
});
