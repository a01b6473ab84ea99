const { LONG_NAME } = require('../../dev/testData/administration');
const { bookAppointment, getDateAhead } = require('../../dev/testData/appointments');
const {
  createDoctor,
  createPendingProfessional,
  createVerifiedProfessional,
} = require('../../dev/testData/professionals');
const { fillField, getButton, openScreen, openTab } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

const LONG_PHARMACY_DETAILS = {
  name: LONG_NAME,
  pharmacyName: 'New Al-Shifa Medical Store and Surgical Centre',
  address: 'Shop 14, Ground Floor, Al-Rehman Plaza, opposite Services Hospital, Jail Road',
};

test('pharmacy details and a change of licence', async ({ api, openApp }) => {
  const page = await openApp(
    await createVerifiedProfessional(api, 'pharmacist', LONG_PHARMACY_DETAILS),
  );
  await openScreen(page, 'PharmacyProfileEditor');
  await captureScreen(page, 'pharmacies-editor');
  await getButton(page, 'Change licence details').click();
  await fillField(page, 'Licence number', 'DSL-9000');
  await captureScreen(page, 'verifications-form');
  await getButton(page, 'Send for verification').click();
  await captureScreen(page, 'verifications-change');
});

test('weekly hours', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedules-week');
  await page.getByRole('button', { name: /^Monday/ }).click();
  await captureScreen(page, 'schedules-editor');
});

test('practice set-up', async ({ api, openApp }) => {
  const page = await openApp(await createVerifiedProfessional(api, 'doctor'));
  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedules-setup');
  await page.getByRole('button', { name: /^Monday/ }).click();
  await getButton(page, 'Remove 9:00 am to 1:00 pm').click();
  await captureScreen(page, 'schedules-editor-day-off');
});

test('blocked dates', async ({ api, openApp }) => {
  const doctor = await createDoctor(api);
  await bookAppointment(api, await api.createPatient(), doctor, {
    start: `${getDateAhead(1)}T10:00:00+05:00`,
  });
  const page = await openApp(doctor);
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: 'Blocked dates' }).click();
  await captureScreen(page, 'schedules-blocked-empty');
  await doctor.post('/me/blocked-dates', { fromDate: getDateAhead(9), toDate: getDateAhead(11) });
  await page.getByRole('button', { name: 'Unblock' }).first().waitFor();
  await captureScreen(page, 'schedules-blocked');
  await getButton(page, 'Block dates').click();
  await captureScreen(page, 'schedules-block');
});

test('onboarding and the waiting screen', async ({ api, openApp }) => {
  const newDoctorPage = await openApp(await api.signUp('doctor', 'Sara Khan'));
  await getButton(newDoctorPage, 'Send for verification').waitFor();
  await captureScreen(newDoctorPage, 'verifications-onboarding');

  const pharmacist = await createPendingProfessional(api, 'pharmacist', LONG_PHARMACY_DETAILS);
  const page = await openApp(pharmacist);
  await getButton(page, 'Edit details').waitFor();
  await captureScreen(page, 'verifications-waiting');
  const admin = await api.signInAs('admin');
  await admin.post(`/verifications/${pharmacist.user.id}/reject`, {
    version: 1,
    reason: 'This licence has expired. Send the renewed one.',
  });
  await getButton(page, 'Correct and resend').waitFor();
  await captureScreen(page, 'verifications-rejected');
  await getButton(page, 'Correct and resend').click();
  await captureScreen(page, 'verifications-correction');
});

test('verification queue', async ({ api, openApp }) => {
  await createPendingProfessional(api, 'pharmacist', LONG_PHARMACY_DETAILS);
  const page = await openApp(await api.signInAs('admin'));
  await openTab(page, 'Verify');
  await captureScreen(page, 'verifications-queue');
  await page.getByRole('button', { name: LONG_NAME }).click();
  await page.getByRole('img', { name: 'Licence document' }).waitFor();
  await captureScreen(page, 'verifications-review');
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'verifications-approve');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Reject').click();
  await getButton(page, 'Unreadable').click();
  await captureScreen(page, 'verifications-reject');
});
