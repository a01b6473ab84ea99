const { publishFeedPost } = require('../../dev/testData/administration');
const { fillField, getButton, getText, openScreen, openTab } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test('a published post reaches a pharmacist who has the feed open', async ({ api, openApp }) => {
  const readerPage = await openApp(await api.signInAs('pharmacist'));
  await openTab(readerPage, 'Feed');
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'Feed');

  await getButton(page, 'Write a post').click();
  await fillField(page, 'Title', 'Storing insulin');
  await fillField(page, 'Text', 'Never **freeze** insulin.');
  await getButton(page, 'Publish').click();

  await expect(getText(readerPage, 'Never freeze insulin.')).toBeVisible();
});

test('an admin edits a post', async ({ api, openApp }) => {
  const post = await publishFeedPost(api);
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'FeedPost', { postId: post.id });

  await getButton(page, 'Edit').click();
  await fillField(page, 'Title', 'Insulin storage');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Insulin storage' })).toBeVisible();
});

test('a deleted post leaves the feed', async ({ api, openApp }) => {
  await publishFeedPost(api, { title: 'Withdrawn notice' });
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'Feed');
  await getText(page, 'Withdrawn notice').click();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete post').click();

  await expect(getButton(page, 'Write a post')).toBeVisible();
  await expect(getText(page, 'Withdrawn notice')).toHaveCount(0);
});

test('a post describes its image without loading it', async ({ api, openApp }) => {
  const imageUrl = `${api.url}/chart.png`;
  const post = await publishFeedPost(api, { body: `![Dose chart](${imageUrl})` });
  const page = await openApp(await api.signInAs('pharmacist'));
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openScreen(page, 'FeedPost', { postId: post.id });

  await expect(getText(page, 'Dose chart')).toBeVisible();
  expect(requestedUrls).not.toContain(imageUrl);
});

test('a post links only to the web', async ({ api, openApp }) => {
  const post = await publishFeedPost(api, {
    body: `[call](tel:1122) or [read](${api.url}/health)`,
  });
  const page = await openApp(await api.signInAs('pharmacist'));

  await openScreen(page, 'FeedPost', { postId: post.id });

  await expect(page.getByRole('link')).toHaveText(['read']);
});
