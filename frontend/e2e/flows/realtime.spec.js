const { createThread, sendMessages } = require('../../dev/testData/chat');
const { getButton, getText, openScreen, openTab } = require('../support/actions');
const { openThread, sendText } = require('../support/chat');
const { expect, test } = require('../support/fixtures');

/** From the next page load, refuses every connection. Returns the function that ends the outage. */
async function startServerOutage(page, api) {
  let isServerDown = true;
  await page.route(`${api.url}/**`, (route) => (isServerDown ? route.abort() : route.continue()));
  await page.routeWebSocket(/\/socket$/, (socket) =>
    isServerDown ? socket.close() : socket.connectToServer(),
  );
  return () => (isServerDown = false);
}

test('a cold start with an unreachable server shows cached chats and recovers by itself', async ({
  api,
  openApp,
}) => {
  const { patient, doctor, threadId } = await createThread(api);
  await sendMessages(api, doctor, threadId, ['Please bring your reports.']);
  const page = await openThread(await openApp(patient), threadId);
  const endServerOutage = await startServerOutage(page, api);

  await page.reload();
  await openScreen(page, 'Thread', { threadId });
  await expect(getText(page, 'Please bring your reports.')).toBeVisible();
  await expect(getText(page, "You're offline. Messages will send later.")).toBeVisible();
  await sendText(page, 'I will.');
  endServerOutage();

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(getText(page, "You're offline. Messages will send later.")).toBeHidden();
});

test('an edit made offline says that it needs a connection', async ({ api, openApp }) => {
  const page = await openApp((await createThread(api)).patient);
  await openScreen(page, 'Notifications');
  await getButton(page, 'Mark all as read').waitFor();
  await page.context().setOffline(true);

  await getButton(page, 'Mark all as read').click();

  await expect(
    getText(page, 'This needs a connection. Check your internet and try again.'),
  ).toBeVisible();
});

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
