const {
  createLongNamedParticipants,
  requestHomeVisit,
} = require('../../dev/testData/appointments');
const { startVirtualAppointment } = require('../../dev/testData/calls');
const { createVerifiedProfessional } = require('../../dev/testData/professionals');
const { getButton, getText, openTab } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

const TALL_PHONE = { viewport: { width: 390, height: 1200 } };

test("patient's home and More", async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'), TALL_PHONE);
  await getButton(page, 'Lab tests').waitFor();
  await captureScreen(page, 'home-patient');
  await openTab(page, 'More');
  await captureScreen(page, 'more-patient');
  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'more-patient-end');
});

test("new patient's home", async ({ api, openApp }) => {
  const page = await openApp(
    await api.createPatient({ name: 'Syeda Umm-e-Kulsoom Bukhari Naqvi' }),
  );
  await getButton(page, 'Lab tests').waitFor();
  await captureScreen(page, 'home-patient-new');
});

test("doctor's home and More", async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'), TALL_PHONE);
  await getText(page, 'Up next').waitFor();
  await captureScreen(page, 'home-doctor');
  await openTab(page, 'More');
  await captureScreen(page, 'more-doctor');
});

test("new doctor's home", async ({ api, openApp }) => {
  const page = await openApp(await createVerifiedProfessional(api, 'doctor'));
  await getText(page, 'Up next').waitFor();
  await captureScreen(page, 'home-doctor-new');
});

test('both homes during a visit', async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api);
  await requestHomeVisit(api, patient, doctor);
  await startVirtualAppointment(api, { patient, doctor });
  const patientPage = await openApp(patient);
  await getButton(patientPage, 'Join video visit').waitFor();
  await captureScreen(patientPage, 'home-patient-call');
  const doctorPage = await openApp(doctor, TALL_PHONE);
  await getButton(doctorPage, 'Start visit').waitFor();
  await captureScreen(doctorPage, 'home-doctor-call');
});
