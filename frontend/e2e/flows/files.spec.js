const { fillField, getButton, getSheet, getText } = require('../support/actions');
const { createRotatedJpeg } = require('../support/exifJpeg');
const { attachFile, SAMPLE_IMAGE, SAMPLE_PDF } = require('../support/files');
const { expect, test } = require('../support/fixtures');
const { openHistorySection } = require('../support/medicalHistory');

async function openFiles({ api, openApp }) {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openHistorySection(page, 'Files');
  const listFiles = async () =>
    (await patient.get(`/patients/${patient.user.patientId}/files`)).items;
  return { page, patient, listFiles };
}

test('a photo with EXIF orientation 6 and GPS tags is upright, whole and without tags', async ({
  api,
  openApp,
}) => {
  const { page, patient, listFiles } = await openFiles({ api, openApp });

  await attachFile(page, { source: 'Choose a photo', file: await createRotatedJpeg(page) });
  await page.getByRole('button', { name: /^Photo / }).click();

  const image = page.locator('img[alt^="Photo "]');
  await expect(image).toHaveJSProperty('naturalWidth', 100);
  await expect(image).toHaveJSProperty('naturalHeight', 200);
  await expect(image).toHaveCSS('object-fit', 'contain');
  const [file] = await listFiles();
  expect(file.mime).toBe('image/jpeg');
  expect(await patient.get(`/files/${file.id}/content`)).not.toContain('Exif');
});

test('a camera photo is checked and then added', async ({ api, openApp }) => {
  const { page } = await openFiles({ api, openApp });

  await getButton(page, 'Add a file').click();
  await getButton(page, 'Take a photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await getButton(page, 'Take the photo').click();
  await getButton(page, 'Use photo').click();

  await expect(page.getByRole('button', { name: /^Photo / })).toBeVisible();
});

test('retrying an upload whose reply was lost adds the same file once', async ({
  api,
  openApp,
}) => {
  const { page, patient, listFiles } = await openFiles({ api, openApp });
  const dropReply = (route) => route.fetch().then(() => route.abort());
  await getText(page, 'No files yet').waitFor();
  await page.route(`${api.url}/patients/${patient.user.patientId}/files`, dropReply, { times: 1 });

  await attachFile(page);
  await getButton(page, 'Upload lab-report again').click();

  await expect(getText(page, 'File added')).toBeVisible();
  expect(await listFiles()).toHaveLength(1);
});

test('several files are added with one pick', async ({ api, openApp }) => {
  const { page } = await openFiles({ api, openApp });

  await attachFile(page, { file: [SAMPLE_PDF, SAMPLE_IMAGE] });

  await expect(getButton(page, /^Rename or delete/)).toHaveCount(2);
});

test('a file is renamed', async ({ api, openApp }) => {
  const { page } = await openFiles({ api, openApp });
  await attachFile(page);

  await getButton(page, 'Rename or delete lab-report').click();
  await fillField(page, 'File name', 'Blood tests');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Blood tests')).toBeVisible();
});

test('a file is deleted', async ({ api, openApp }) => {
  const { page } = await openFiles({ api, openApp });
  await attachFile(page);

  await getButton(page, 'Rename or delete lab-report').click();
  await getButton(page, 'Delete').click();
  await getButton(getSheet(page, 'Delete this file?'), 'Delete').click();

  await expect(getText(page, 'No files yet')).toBeVisible();
});
