const { PASSWORD } = require('../../dev/testApi');
const {
  createReportedAppointment,
  createUniqueName,
  publishFeedPost,
} = require('../../dev/testData/administration');
const { bookAppointment } = require('../../dev/testData/appointments');
const { createDoctor } = require('../../dev/testData/professionals');
const {
  fillField,
  getButton,
  getSheet,
  getText,
  openScreen,
  openTab,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');

const SEARCH_LABEL = 'Name, email or mobile';

test('suspending an account signs its open app out', async ({ api, openApp }) => {
  const name = createUniqueName('Amna');
  const patientPage = await openApp(await api.createPatient({ name }));
  const page = await openApp(await api.signInAs('admin'));

  await openTab(page, 'Users');
  await fillField(page, SEARCH_LABEL, name);
  await getText(page, name).click();
  await getButton(page, 'Suspend account').click();
  await fillField(page, 'Reason', 'Abusive messages');
  await getButton(page, 'Suspend').click();

  await expect(getButton(page, 'Restore account')).toBeVisible();
  await expect(getButton(patientPage, 'Sign in')).toBeVisible();
});

test('an admin creates another admin', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openTab(page, 'Users');
  await getButton(page, 'New admin').click();
  await fillField(page, 'Full name', 'Omar Farooq');
  await fillField(page, 'Email', 'omar.admin@example.com');
  await fillField(page, 'Mobile number', '0321-7654321');
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Create admin').click();

  await expect(getText(page, 'Omar Farooq can now sign in as an admin')).toBeVisible();
  expect((await api.signIn('omar.admin@example.com')).user.role).toBe('admin');
});

test('the audit log filters by person and action', async ({ api, openApp }) => {
  await publishFeedPost(api);
  const page = await openApp(await api.signInAs('admin'));

  await openTab(page, 'Audit');
  await getButton(page, 'Person').click();
  await fillField(getSheet(page, 'Person'), SEARCH_LABEL, 'ayesha malik');
  await getText(getSheet(page, 'Person'), 'Ayesha Malik').click();
  await getButton(page, 'Action').click();
  await page.getByRole('radio', { name: 'Created' }).click();

  await expect(getText(page, 'Created · Feed post').first()).toBeVisible();
  await expect(page.getByText(/^(Suspended|Viewed) · /)).toHaveCount(0);
});

test('an admin refunds a reported visit from the overview', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const { paymentId } = await createReportedAppointment(api, patient);
  const page = await openApp(await api.signInAs('admin'));

  await page.getByRole('button', { name: /reported visit/ }).click();
  await getText(page, patient.user.name).waitFor();
  await getButton(page, 'Refund').last().click();
  await fillField(page, 'Reason', 'The doctor confirmed it');
  await getButton(page, 'Send refund').click();

  await expect
    .poll(async () => (await patient.get(`/payments/${paymentId}`)).status)
    .toBe('refunded');
});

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

test('a requested deletion is settled and completed, which signs the patient out', async ({
  api,
  openApp,
}) => {
  const name = createUniqueName('Amna');
  const patient = await api.createPatient({ name });
  await bookAppointment(api, patient, await createDoctor(api));
  const patientPage = await openApp(patient);
  await openScreen(patientPage, 'DeletionRequest');
  await getButton(patientPage, 'Request deletion').click();
  await getButton(patientPage, 'Send request').click();
  const page = await openApp(await api.signInAs('admin'));
  const card = page.getByRole('group', { name });

  await page.getByRole('button', { name: /deletion request/ }).click();
  await getButton(card, 'Settle account').click();
  await getButton(page, 'Settle now').click();
  await getButton(card, 'Delete account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(card).toHaveCount(0);
  await expect(getButton(patientPage, 'Sign in')).toBeVisible();
});
