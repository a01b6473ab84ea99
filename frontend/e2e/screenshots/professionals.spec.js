const { bookAppointment, getDateAhead } = require('../../dev/testData/appointments');
const {
  createDoctor,
  createPendingProfessional,
  createVerifiedProfessional,
} = require('../../dev/testData/professionals');
const {
  fillField,
  getButton,
  getText,
  openScreen,
  openTab,
  selectOption,
} = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

test('doctor search', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'DoctorSearch', { specialty: 'cardiology' });
  await page.getByRole('button', { name: /m, book Dr. Mehwish/ }).waitFor();
  await captureScreen(page, 'doctors-search');
  await getButton(page, 'Sort by, Top rated').click();
  await captureScreen(page, 'doctors-sort');
  await getButton(page, 'Close').click();
  await getButton(page, 'Filters').click();
  await selectOption(page, 'Visit type', 'At home');
  await captureScreen(page, 'doctors-filters');
  await getButton(page, 'Show doctors').click();
  await captureScreen(page, 'doctors-search-home');
  await fillField(page, 'Name or specialty', 'Nobody');
  await getText(page, 'No doctors match').waitFor();
  await captureScreen(page, 'doctors-search-empty');
  await captureQueryStates(page, 'doctors-search');
});

test('doctor profile', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'DoctorProfile', { doctorId: (await api.signInAs('doctor')).user.id });
  await page.getByText('Only patients who completed').waitFor();
  await captureScreen(page, 'doctors-profile');
  await page.getByText('Only patients who completed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'doctors-profile-ratings');
  await captureQueryStates(page, 'doctors-profile');
});

test('profile editors', async ({ api, openApp }) => {
  const doctorPage = await openApp(await api.signInAs('doctor'));
  await openScreen(doctorPage, 'DoctorProfileEditor');
  await captureScreen(doctorPage, 'doctors-editor');

  const pharmacistPage = await openApp(await api.signInAs('pharmacist'));
  await openScreen(pharmacistPage, 'PharmacyProfileEditor');
  await captureScreen(pharmacistPage, 'pharmacies-editor');
  await getButton(pharmacistPage, 'Change licence details').click();
  await fillField(pharmacistPage, 'Licence number', 'DSL-9000');
  await getButton(pharmacistPage, 'Send for verification').click();
  await captureScreen(pharmacistPage, 'verifications-change');
});

test('weekly hours', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedules-week');
  await page.getByRole('button', { name: /^Monday/ }).click();
  await captureScreen(page, 'schedules-editor');
  await getButton(page, 'Back').click();
  await captureQueryStates(page, 'schedules-week');
});

test('practice set-up', async ({ api, openApp }) => {
  const page = await openApp(await createVerifiedProfessional(api, 'doctor'));
  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedules-setup');
  await page.getByRole('button', { name: /^Monday/ }).click();
  await captureScreen(page, 'schedules-editor-day-off');
});

test('blocked dates', async ({ api, openApp }) => {
  const doctor = await createDoctor(api);
  await bookAppointment(api, await api.createPatient(), doctor, {
    start: `${getDateAhead(1)}T10:00:00+05:00`,
  });
  await doctor.post('/me/blocked-dates', { fromDate: getDateAhead(9), toDate: getDateAhead(11) });
  const page = await openApp(doctor);
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: 'Blocked dates' }).click();
  await captureScreen(page, 'schedules-blocked');
  await getButton(page, 'Block dates').click();
  await captureScreen(page, 'schedules-block');
});

test('onboarding and the waiting screen', async ({ api, openApp }) => {
  const newDoctorPage = await openApp(await api.signUp('doctor', 'Sara Khan'));
  await getButton(newDoctorPage, 'Send for verification').waitFor();
  await captureScreen(newDoctorPage, 'verifications-onboarding');

  const doctor = await createPendingProfessional(api, 'doctor');
  const page = await openApp(doctor);
  await getButton(page, 'Edit details').waitFor();
  await captureScreen(page, 'verifications-waiting');
  const admin = await api.signInAs('admin');
  await admin.post(`/verifications/${doctor.user.id}/reject`, {
    version: 1,
    reason: 'This licence has expired. Send the renewed one.',
  });
  await getButton(page, 'Correct and resend').waitFor();
  await captureScreen(page, 'verifications-rejected');
  await captureQueryStates(page, 'verifications-waiting');
});

test('verification queue', async ({ api, openApp }) => {
  await createPendingProfessional(api, 'pharmacist', { name: 'Asad Mahmood' });
  const page = await openApp(await api.signInAs('admin'));
  await openTab(page, 'Verify');
  await captureScreen(page, 'verifications-queue');
  await page.getByRole('button', { name: 'Hamza Siddiqui' }).click();
  await page.getByRole('img', { name: 'Licence document' }).waitFor();
  await captureScreen(page, 'verifications-review');
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'verifications-approve');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Reject').click();
  await getButton(page, 'Unreadable').click();
  await captureScreen(page, 'verifications-reject');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await captureQueryStates(page, 'verifications-queue');
});
