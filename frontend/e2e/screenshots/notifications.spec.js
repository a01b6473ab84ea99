const { openScreen } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('notification list, online and from the cache', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'Notifications');
  await captureScreen(page, 'notifications');
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

test('no notifications, with the permission denied', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await page.evaluate(() => localStorage.setItem('preview:notificationPermission', 'denied'));
  await page.reload();
  await openScreen(page, 'Notifications');
  await captureScreen(page, 'notifications-empty');
});
