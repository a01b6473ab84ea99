const { signInOnDevice } = require('../../dev/testData/administration');
const { bookAppointment } = require('../../dev/testData/appointments');
const { createDoctor } = require('../../dev/testData/professionals');
const { fillField, getButton, getText, openScreen, openTab } = require('../support/actions');
const { test } = require('../support/appVersions');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

async function captureSheet(page, buttonName, name) {
  await getButton(page, buttonName).first().click();
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
}

test('overview', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await getText(page, 'Appointments per day').waitFor();
  await captureScreen(page, 'admin-overview');
  await getButton(page, 'Choose a period').click();
  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getText(page, 'Half of requests').scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-overview-charts');
  await captureQueryStates(page, 'admin-overview');
});

test('users', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openTab(page, 'Users');
  await captureScreen(page, 'admin-users');
  await fillField(page, 'Name, email or mobile number', 'mehwish');
  await getText(page, 'Dr. Mehwish Anwar').click();
  await captureScreen(page, 'admin-user');
  await captureSheet(page, 'Suspend account', 'admin-user-suspend');
  await getButton(page, 'Back').click();
  await getButton(page, 'New admin').click();
  await captureScreen(page, 'admin-create');
  await getButton(page, 'Back').click();
  await captureQueryStates(page, 'admin-users');
});

test('audit log', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openTab(page, 'Audit');
  await captureScreen(page, 'admin-audit');
  await captureSheet(page, 'Person', 'admin-audit-actor');
  await captureSheet(page, 'Dates', 'admin-audit-dates');
  await captureQueryStates(page, 'admin-audit');
});

test('reports and failing jobs', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'AdminReportedAppointments');
  await captureScreen(page, 'admin-reports');
  await captureSheet(page, 'Refund', 'admin-report-refund');

  // The dev server's fakes do not fail, so the list is supplied here.
  const now = new Date().toISOString();
  const items = ['refund_payment', 'send_mail'].map((kind) => ({
    id: kind,
    kind,
    attemptCount: 4,
    createdAt: now,
    nextAttemptAt: now,
  }));
  await page.route('**/failing-jobs', (route) =>
    route.fulfill({
      json: { items, nextCursor: null },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await openScreen(page, 'AdminFailingJobs');
  await captureScreen(page, 'admin-failing-jobs');
});

test('feed', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'Feed');
  await captureScreen(page, 'feed');
  await page.getByRole('button', { name: /Dengue/ }).click();
  await captureScreen(page, 'feed-post');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'feed-editor');
  await openScreen(page, 'Feed');
  await captureQueryStates(page, 'feed');
});

test('earnings', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openScreen(page, 'Earnings');
  await captureScreen(page, 'earnings');
  await captureQueryStates(page, 'earnings');
});

test('settings', async ({ api, openApp }) => {
  const patient = await api.createPatient();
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

test('deletion', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  await bookAppointment(api, patient, await createDoctor(api));
  const patientPage = await openApp(patient);
  await openScreen(patientPage, 'DeletionRequest');
  await getButton(patientPage, 'Request deletion').click();
  await captureScreen(patientPage, 'deletion-confirm');
  await getButton(patientPage, 'Send request').click();
  await getButton(patientPage, 'Withdraw request').waitFor();
  await captureScreen(patientPage, 'deletion-requested');

  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'AdminDeletions');
  await captureScreen(page, 'deletion-queue');
});

test('app versions', async ({ versionAdmin, openApp }) => {
  const androidStoreUrl = 'https://example.com/nabz';
  await versionAdmin.put('/app-version', {
    latest: '2.1.0',
    minRequired: '1.0.0',
    androidStoreUrl,
  });
  const page = await openApp(versionAdmin);
  await openScreen(page, 'AdminAppVersion');
  await captureScreen(page, 'version-editor-with-banner');
  await fillField(page, 'Minimum version', '2.0.0');
  await getButton(page, 'Save').click();
  await getButton(page, 'Block older versions').click();
  await getButton(page, 'Update now').waitFor();
  await captureScreen(page, 'version-required');
});
