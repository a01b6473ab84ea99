const { LONG_NAME } = require('../../dev/testData/administration');
const { bookAppointment } = require('../../dev/testData/appointments');
const { createDoctor } = require('../../dev/testData/professionals');
const { fillField, getButton, getText, openScreen, openTab } = require('../support/actions');
const { test } = require('../support/appVersions');
const { captureScreen } = require('../support/screenshots');

async function captureSheet(page, buttonName, name) {
  await getButton(page, buttonName).first().click();
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
}

/** For a state that the seeded server is never in. */
function stubResponse(page, url, json) {
  return page.route(url, (route) =>
    route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } }),
  );
}

test('overview', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await getText(page, 'Appointments per day').waitFor();
  await captureScreen(page, 'admin-overview');
  await getButton(page, 'Choose a period').click();
  await captureScreen(page, 'admin-overview-period');
  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getText(page, 'Half of requests').scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-overview-charts');
});

test('users', async ({ api, openApp }) => {
  const admin = await api.signInAs('admin');
  const { user } = await api.createPatient({ name: LONG_NAME });
  await admin.post(`/users/${user.id}/suspend`, { reason: 'Booked visits with a stolen wallet' });
  const page = await openApp(admin);
  await openTab(page, 'Users');
  await captureScreen(page, 'admin-users');
  await page.getByRole('button', { name: user.email }).click();
  await captureScreen(page, 'admin-user-suspended');
  await captureSheet(page, 'Restore account', 'admin-user-restore');
  await getButton(page, 'Back').click();
  await fillField(page, 'Name, email or mobile', 'nobody');
  await getText(page, 'Nobody matches').waitFor();
  await captureScreen(page, 'admin-users-empty');
  await fillField(page, 'Name, email or mobile', 'mehwish');
  await getText(page, 'Dr. Mehwish Anwar').click();
  await captureScreen(page, 'admin-user');
  await captureSheet(page, 'Suspend account', 'admin-user-suspend');
  await getButton(page, 'Back').click();
  await getButton(page, 'New admin').click();
  await captureScreen(page, 'admin-create');
});

test('audit log', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openTab(page, 'Audit');
  await captureScreen(page, 'admin-audit');
  await captureSheet(page, 'Person', 'admin-audit-actor');
  await captureSheet(page, 'Dates', 'admin-audit-dates');
  await getButton(page, 'Action').click();
  await captureScreen(page, 'admin-audit-action');
  await page.getByRole('radio', { name: 'Retried' }).click();
  await getText(page, 'No matching entries').waitFor();
  await captureScreen(page, 'admin-audit-no-match');
});

test('reports and failing jobs', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'AdminReportedAppointments');
  await captureScreen(page, 'admin-reports');
  await captureSheet(page, 'Refund', 'admin-report-refund');
  await captureSheet(page, 'Dismiss', 'admin-report-dismiss');

  const now = new Date().toISOString();
  const items = ['refund_payment', 'send_mail'].map((kind) => ({
    id: kind,
    kind,
    attemptCount: 4,
    createdAt: now,
    nextAttemptAt: now,
  }));
  await stubResponse(page, '**/failing-jobs', { items, nextCursor: null });
  await openScreen(page, 'AdminFailingJobs');
  await captureScreen(page, 'admin-failing-jobs');
});

test('feed', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'Feed');
  await captureScreen(page, 'feed');
  await getButton(page, 'Write a post').click();
  await page.getByRole('radio', { name: 'Preview' }).click();
  await captureScreen(page, 'feed-preview-empty');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /Dengue/ }).click();
  await captureScreen(page, 'feed-post');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'feed-editor');
});

test('deletion queue', async ({ api, openApp }) => {
  const patient = await api.createPatient({ name: LONG_NAME });
  await bookAppointment(api, patient, await createDoctor(api));
  await patient.post('/deletion-requests');
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'AdminDeletions');
  await captureScreen(page, 'deletion-queue');
  await captureSheet(page, 'Delete account', 'deletion-complete');
  await captureSheet(page, 'Settle account', 'deletion-settle');
});

test('empty lists', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  const emptyQueue = { count: 0 };
  await stubResponse(page, '**/attention-summary', {
    verifications: emptyQueue,
    deletions: emptyQueue,
    reports: emptyQueue,
    failingJobs: emptyQueue,
  });
  await stubResponse(
    page,
    /\/(verifications|audit-entries|deletion-requests|appointment-reports|feed-posts)$/,
    { items: [], nextCursor: null, totalCount: 0 },
  );
  await page.reload();
  await getText(page, 'Appointments per day').waitFor();
  await captureScreen(page, 'admin-overview-empty');
  await openTab(page, 'Verify');
  await captureScreen(page, 'verifications-queue-empty');
  await openTab(page, 'Audit');
  await captureScreen(page, 'admin-audit-empty');
  for (const [routeName, name] of [
    ['AdminDeletions', 'deletion-queue-empty'],
    ['AdminReportedAppointments', 'admin-reports-empty'],
    ['AdminFailingJobs', 'admin-failing-jobs-empty'],
    ['Feed', 'feed-empty'],
  ]) {
    await openScreen(page, routeName);
    await captureScreen(page, name);
  }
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
  await captureScreen(page, 'version-confirm');
  await getButton(page, 'Block older versions').click();
  await getButton(page, 'Update now').waitFor();
  await captureScreen(page, 'version-required');
});
