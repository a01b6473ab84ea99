const {
  fillField,
  getButton,
  getSheet,
  getText,
  openScreen,
  openTab,
} = require('../support/actions');
const { attachFile, SAMPLE_IMAGE } = require('../support/files');
const { test } = require('../support/fixtures');
const { chooseRadio, openHistorySection } = require('../support/medicalHistory');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

function denyNextCameraRequest(page) {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      delete navigator.mediaDevices.getUserMedia;
      throw new Error('Permission denied');
    };
  });
}

test('vitals', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openTab(page, 'Health');
  await page.getByRole('img', { name: 'Blood pressure chart' }).waitFor();
  await captureScreen(page, 'history-vitals');
  await page.getByRole('button', { name: '142 mg/dL' }).click();
  await getText(page, 'All readings').waitFor();
  await captureScreen(page, 'history-vital-detail');
  await getButton(page, 'Back').click();
  await captureQueryStates(page, 'history-vitals');
});

test('allergies and family history', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openHistorySection(page, 'Family');
  await captureScreen(page, 'history-family');
  await page.getByRole('button', { name: 'Diabetes' }).click();
  await captureScreen(page, 'history-family-editor');
  await getButton(page, 'Close').click();
  await chooseRadio(page, 'Allergies');
  await captureScreen(page, 'history-allergies');
  await page.getByRole('button', { name: 'Penicillin' }).click();
  await captureScreen(page, 'history-allergy-editor');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'history-delete');
});

test('an empty record and a dangerous reading', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openHistorySection(page, 'Allergies');
  await captureScreen(page, 'history-allergies-empty');
  await chooseRadio(page, 'Vitals');
  await captureScreen(page, 'history-vitals-empty');
  await getButton(page, 'New reading').click();
  await fillField(page, 'Upper (systolic)', '190');
  await fillField(page, 'Lower (diastolic)', '124');
  await captureScreen(page, 'history-vital-editor');
});

test('file list and viewer', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openHistorySection(page, 'Files');
  await page.getByRole('button', { name: /^Resting ECG/ }).click();
  await captureScreen(page, 'files-viewer');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Annual blood tests/ }).click();
  await captureScreen(page, 'files-pdf');
  await getButton(page, 'Back').click();

  await page.route(`${api.url}/files`, (route) => route.abort());
  await attachFile(page, { buttonName: 'New file' });
  await getText(page, 'Not uploaded').waitFor();
  await page.route(`${api.url}/files`, () => {});
  const textFile = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') };
  await attachFile(page, { buttonName: 'New file', file: [SAMPLE_IMAGE, textFile] });
  await getButton(page, 'Dismiss').waitFor();
  await captureScreen(page, 'files-list');
});

test('camera', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openHistorySection(page, 'Files');
  await getButton(page, 'Add a file').click();
  await captureScreen(page, 'files-sources');
  await denyNextCameraRequest(page);
  await getButton(page, 'Take a photo').click();
  await getSheet(page, 'Camera access is off').waitFor();
  await captureScreen(page, 'files-permission');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Add a file').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take the photo').waitFor();
  await captureScreen(page, 'files-camera');
});

test('BMI calculator', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'BmiCalculator');
  await getButton(page, 'Use 5 ft 4 in and 68.5 kg').click();
  await captureScreen(page, 'bmi');
});

test('child growth', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'ChildGrowth');
  await getText(page, 'In the usual range').waitFor();
  await captureScreen(page, 'growth');
  await getButton(page, 'Add a measurement').click();
  await captureScreen(page, 'growth-editor');
  await getButton(page, 'Close').click();
  await chooseRadio(page, 'Milestones');
  await captureScreen(page, 'growth-milestones');
  await captureQueryStates(page, 'growth');
});
