const { createLongNamedRecord } = require('../../dev/testData/longNamedRecord');
const {
  chooseRadio,
  fillField,
  getButton,
  getText,
  openScreen,
  openTab,
} = require('../support/actions');
const { test } = require('../support/fixtures');
const { openHistorySection } = require('../support/medicalHistory');
const { captureScreen } = require('../support/screenshots');

test('vitals', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openTab(page, 'Health');
  await page.getByRole('img', { name: 'Blood pressure chart' }).waitFor();
  await captureScreen(page, 'history-vitals');
  await page.getByRole('button', { name: '142 mg/dL' }).click();
  await getText(page, 'All readings').waitFor();
  await captureScreen(page, 'history-vital-detail');
  await page.getByRole('button', { name: '142 mg/dL' }).click();
  await captureScreen(page, 'history-vital-editor');
});

test('allergies and family history', async ({ api, openApp }) => {
  const page = await openApp((await createLongNamedRecord(api)).patient);
  await openHistorySection(page, 'Family');
  await captureScreen(page, 'history-family');
  await page.getByRole('button', { name: 'Diabetes' }).click();
  await captureScreen(page, 'history-family-editor');
  await getButton(page, 'Close').click();
  await chooseRadio(page, 'Allergies');
  await captureScreen(page, 'history-allergies');
  await getButton(page, /^Sulfamethoxazole/).click();
  await captureScreen(page, 'history-allergy-editor');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'history-delete');
});

test("a family member's empty record", async ({ api, openApp }) => {
  const page = await openApp((await createLongNamedRecord(api)).patient);
  await getButton(page, /switch profile$/).click();
  await chooseRadio(page, /^Syed Muhammad/);
  await openHistorySection(page, 'Allergies');
  await captureScreen(page, 'history-allergies-empty');
  await getButton(page, 'No known allergies').click();
  await getButton(page, "I'm not sure").waitFor();
  await captureScreen(page, 'history-allergies-none');
  await chooseRadio(page, 'Family');
  await captureScreen(page, 'history-family-empty');
  await chooseRadio(page, 'Vitals');
  await captureScreen(page, 'history-vitals-empty');
});

test('a dangerous first reading', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openScreen(page, 'VitalDetail', { patientId: patient.user.patientId, type: 'bp' });
  await captureScreen(page, 'history-vital-detail-empty');
  await getButton(page, 'Add a reading').click();
  await fillField(page, 'Upper (systolic)', '190');
  await fillField(page, 'Lower (diastolic)', '124');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'history-vital-urgent');
});
