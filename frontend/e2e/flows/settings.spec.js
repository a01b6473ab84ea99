const { PASSWORD } = require('../../dev/testApi');
const { signInOnDevice } = require('../../dev/testData/administration');
const { fillField, getButton, getText, openScreen } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { readPrintedPages } = require('../support/pdf');

test('saves a mobile number typed in Urdu digits', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openScreen(page, 'AccountProfile');

  await fillField(page, 'Mobile number', '۰۳۲۱ ۷۶۵۴۳۲۱');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Profile saved')).toBeVisible();
  expect((await patient.get('/me')).phone).toBe('+923217654321');
});

test('changing the password signs the other phone out', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const otherPage = await openApp(await signInOnDevice(api, patient, 'Pixel 8'));
  const page = await openApp(patient);
  await openScreen(page, 'ChangePassword');

  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', 'another password');
  await getButton(page, 'Change password').click();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
});

test('signs one device out', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  await signInOnDevice(api, patient, 'Pixel 8');
  const page = await openApp(patient);
  await openScreen(page, 'SignedInDevices');

  await getButton(page, 'Sign out Pixel 8').click();
  await getButton(page, 'Sign out').click();

  await expect(getText(page, 'Pixel 8')).toHaveCount(0);
  await expect(getText(page, 'This phone')).toBeVisible();
});

test('the record summary prints as a PDF that names the patient on every page', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'RecordSummary');

  const pages = await readPrintedPages(page, () => getButton(page, 'Print').click());

  expect(pages[0]).toContain('Metformin');
  expect(pages.filter((text) => !text.includes('Sana Tariq'))).toEqual([]);
});
