const { getButton, openScreen } = require('../support/actions');
const { test } = require('../support/fixtures');
const {
  setPreferences,
  takeScreenshot,
  waitForQueries,
  writeSideBySide,
} = require('../support/screenshots');

async function takeLoadedScreenshot(page) {
  await waitForQueries(page);
  return takeScreenshot(page);
}

test("the README's picture", async ({ api, openApp }) => {
  const patient = await api.signInAs('patient');
  const page = await openApp(patient);
  await getButton(page, 'View visit').waitFor();
  const home = await takeLoadedScreenshot(page);
  await setPreferences(page, { language: 'ur' });
  const urduHome = await takeLoadedScreenshot(page);
  await setPreferences(page, { language: 'en' });

  await openScreen(page, 'DoctorSearch', { specialty: 'cardiology' });
  const bookButton = page.getByRole('button', { name: /m, book Dr. Mehwish/ });
  await bookButton.waitFor();
  const search = await takeLoadedScreenshot(page);
  await bookButton.click();
  const booking = await takeLoadedScreenshot(page);

  const { items } = await patient.get(`/patients/${patient.user.patientId}/prescriptions`);
  const prescriptionId = items.find((item) => item.openOrderId).id;
  await setPreferences(page, { theme: 'dark' });
  await openScreen(page, 'PrescriptionDetail', { prescriptionId });
  const prescription = await takeLoadedScreenshot(page);
  writeSideBySide('readme', [home, search, booking, prescription, urduHome]);
});
