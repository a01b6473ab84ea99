const { createLongNamedRecord } = require('../../dev/testData/longNamedRecord');
const { getButton, getSheet, getText } = require('../support/actions');
const { attachFile, SAMPLE_IMAGE } = require('../support/files');
const { test } = require('../support/fixtures');
const { openHistorySection } = require('../support/medicalHistory');
const { captureScreen } = require('../support/screenshots');

function denyNextCameraRequest(page) {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      delete navigator.mediaDevices.getUserMedia;
      throw new Error('Permission denied');
    };
  });
}

test('file list and viewer', async ({ api, openApp }) => {
  const page = await openApp((await createLongNamedRecord(api)).patient);
  await openHistorySection(page, 'Files');
  await getButton(page, /^Resting ECG/).click();
  await captureScreen(page, 'files-viewer');
  await getButton(page, 'Back').click();
  await getButton(page, /^Rename or delete/).click();
  await captureScreen(page, 'files-editor');
  await getButton(page, 'Close').click();

  await page.route(`${api.url}/files`, (route) => route.abort());
  await attachFile(page, { buttonName: 'New file' });
  await getText(page, 'Not uploaded').waitFor();
  await page.route(`${api.url}/files`, () => {});
  const textFile = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') };
  await attachFile(page, { buttonName: 'New file', file: [SAMPLE_IMAGE, textFile] });
  await getButton(page, 'Dismiss').waitFor();
  await captureScreen(page, 'files-list');
});

test('PDF', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openHistorySection(page, 'Files');
  await getButton(page, /^Annual blood tests/).click();
  await captureScreen(page, 'files-pdf');
});

test('camera', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openHistorySection(page, 'Files');
  await captureScreen(page, 'files-empty');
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
  await getButton(page, 'Take the photo').click();
  await getButton(page, 'Use photo').waitFor();
  await captureScreen(page, 'files-camera-review');
});
