const { LONG_NAME, signInOnDevice } = require('../../dev/testData/administration');
const { getButton, openScreen } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('settings', async ({ api, openApp }) => {
  const patient = await api.createPatient({ name: LONG_NAME });
  await signInOnDevice(api, patient, 'Infinix Hot 40');
  const page = await openApp(await signInOnDevice(api, patient, 'Samsung Galaxy A15'));
  for (const [routeName, name] of [
    ['AccountProfile', 'settings-profile'],
    ['ChangePassword', 'settings-password'],
    ['Preferences', 'settings-preferences'],
    ['SignedInDevices', 'settings-devices'],
  ]) {
    await openScreen(page, routeName);
    await captureScreen(page, name);
  }
  await getButton(page, 'Sign out Infinix Hot 40').click();
  await captureScreen(page, 'settings-devices-sign-out');
});

test('record summary', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'RecordSummary');
  await captureScreen(page, 'settings-record-summary');
  const [popup] = await Promise.all([page.waitForEvent('popup'), getButton(page, 'Print').click()]);
  await popup.waitForURL(/^blob:/);
  await popup.setViewportSize({ width: 794, height: 1123 });
  await popup.screenshot({ path: 'screenshots/settings-record-summary-pdf.png', fullPage: true });
});

test('empty record summary', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient({ name: LONG_NAME }));
  await openScreen(page, 'RecordSummary');
  await captureScreen(page, 'settings-record-summary-empty');
});

test('deletion request', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'DeletionRequest');
  await captureScreen(page, 'deletion-request');
  await getButton(page, 'Request deletion').click();
  await captureScreen(page, 'deletion-confirm');
  await getButton(page, 'Send request').click();
  await getButton(page, 'Withdraw request').waitFor();
  await captureScreen(page, 'deletion-requested');
});
