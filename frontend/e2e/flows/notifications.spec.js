const { createThread, sendMessages } = require('../../dev/testData/chat');
const { getButton, getText, openTab } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test('a notification that arrives in the open list leads to its visit', async ({
  api,
  openApp,
}) => {
  const { patient, doctor, appointmentId } = await createThread(api);
  const page = await openApp(patient);
  await getButton(page, 'Notifications, 1 new').click();
  await getText(page, 'Visit confirmed').waitFor();

  await doctor.post(`/appointments/${appointmentId}/cancel`);
  await page.getByRole('button', { name: 'Unread: Visit cancelled' }).click();

  await expect(getText(page, 'Cancelled')).toBeVisible();
});

test('a push about a message opens its thread', async ({ api, openApp }) => {
  const { patient, doctor, threadId } = await createThread(api);
  const page = await openApp(patient);
  await Promise.all([page.waitForResponse(`${api.url}/me/push-device`), page.reload()]);
  await openTab(page, 'More');

  await sendMessages(api, doctor, threadId, ['Please bring your reports.']);
  const push = await page.waitForFunction(() =>
    globalThis.nabzNotificationTray.notifications.find(({ title }) => title === 'New message'),
  );
  await push.evaluate((notification) =>
    globalThis.nabzNotificationTray.pressNotification(notification),
  );

  await expect(getText(page, 'Please bring your reports.')).toBeVisible();
});
