const { createThread, sendMessages } = require('../../dev/testData/chat');
const { getButton, getText, openScreen } = require('../support/actions');
const { openThread, sendText } = require('../support/chat');
const { expect, test } = require('../support/fixtures');

const OFFLINE_BANNER_TEXT = "You're offline. Messages will send later.";

/** From the next page load, refuses every connection. Returns the function that ends the outage. */
async function startServerOutage(page, api) {
  let isServerDown = true;
  await page.route(`${api.url}/**`, (route) => (isServerDown ? route.abort() : route.continue()));
  await page.routeWebSocket(/\/socket$/, (socket) =>
    isServerDown ? socket.close() : socket.connectToServer(),
  );
  return () => (isServerDown = false);
}

async function reopenThreadDuringOutage({ api, openApp }) {
  const { patient, doctor, threadId } = await createThread(api);
  await sendMessages(api, doctor, threadId, ['Please bring your reports.']);
  const page = await openThread(await openApp(patient), threadId);
  const endServerOutage = await startServerOutage(page, api);
  await page.reload();
  await openScreen(page, 'Thread', { threadId });
  await getText(page, OFFLINE_BANNER_TEXT).waitFor();
  return { page, endServerOutage };
}

test('a cold start with an unreachable server shows cached chats', async ({ api, openApp }) => {
  const { page } = await reopenThreadDuringOutage({ api, openApp });

  await expect(getText(page, 'Please bring your reports.')).toBeVisible();
});

test('the app goes online by itself when the server returns', async ({ api, openApp }) => {
  const { page, endServerOutage } = await reopenThreadDuringOutage({ api, openApp });
  await sendText(page, 'I will.');

  endServerOutage();

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER_TEXT)).toBeHidden();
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
