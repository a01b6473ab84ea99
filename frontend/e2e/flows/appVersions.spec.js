const { fillField, getButton, getText, openScreen } = require('../support/actions');
const { test } = require('../support/appVersions');
const { expect } = require('../support/fixtures');

const BANNER_TEXT = 'A new version is available.';

test('acceptance check 12: a minimum above the installed version blocks the app at launch', async ({
  api,
  versionAdmin,
  openApp,
}) => {
  await versionAdmin.put('/app-version', { latest: '99.0.0', minRequired: '99.0.0' });

  const page = await openApp(await api.createPatient());

  await expect(getText(page, 'Update Nabz to continue')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('a dismissed banner returns for the next version', async ({ api, versionAdmin, openApp }) => {
  await versionAdmin.put('/app-version', { latest: '98.0.0', minRequired: '1.0.0' });
  const page = await openApp(await api.createPatient());
  const banner = getText(page, BANNER_TEXT).locator('../..');

  await getButton(banner, 'Dismiss').click();
  await expect(banner).toHaveCount(0);
  await versionAdmin.put('/app-version', { latest: '99.0.0', minRequired: '1.0.0' });

  await expect(banner).toBeVisible();
});

test('a failed version request does not block the app', async ({ versionAdmin, openApp }) => {
  await versionAdmin.put('/app-version', { latest: '99.0.0', minRequired: '99.0.0' });
  const page = await openApp();

  await page.route('**/app-version', (route) => route.abort());
  await page.reload();
  await getButton(page, 'Forgot password?').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('an admin who raises the minimum above their own version can continue', async ({
  versionAdmin,
  openApp,
}) => {
  const page = await openApp(versionAdmin);
  await openScreen(page, 'AdminAppVersion');

  await fillField(page, 'Latest version', 'v99');
  await fillField(page, 'Minimum version', '۹۹.۰');
  await getButton(page, 'Save').click();
  await getButton(page, 'Block older versions').click();
  await getButton(page, 'Continue as admin').click();

  await expect(getText(page, 'Needs attention')).toBeVisible();
  expect(await versionAdmin.get('/app-version')).toMatchObject({
    latest: '99.0.0',
    minRequired: '99.0.0',
  });
});
