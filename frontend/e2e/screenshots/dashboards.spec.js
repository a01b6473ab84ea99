const { createVerifiedProfessional } = require('../../dev/testData/professionals');
const { getButton, getText, openTab } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

const TALL_PHONE = { viewport: { width: 390, height: 1200 } };

test("patient's home and More", async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'), TALL_PHONE);
  await getButton(page, 'Lab tests').waitFor();
  await captureScreen(page, 'home-patient');
  await openTab(page, 'More');
  await captureScreen(page, 'more-patient');
  await openTab(page, 'Home');
  await captureQueryStates(page, 'home-patient');
});

test("new patient's home", async ({ api, openApp }) => {
  const page = await openApp(
    await api.createPatient({ name: 'Syeda Umm-e-Kulsoom Bukhari Naqvi' }),
  );
  await getButton(page, 'Lab tests').waitFor();
  await captureScreen(page, 'home-patient-new');
});

test("doctor's home", async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'), TALL_PHONE);
  await getText(page, 'Up next').waitFor();
  await captureScreen(page, 'home-doctor');
  await captureQueryStates(page, 'home-doctor');
});

test("new doctor's home", async ({ api, openApp }) => {
  const page = await openApp(await createVerifiedProfessional(api, 'doctor'));
  await getText(page, 'Up next').waitFor();
  await captureScreen(page, 'home-doctor-new');
});
