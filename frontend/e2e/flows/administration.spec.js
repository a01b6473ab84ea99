const { PASSWORD } = require('../../dev/testApi');
const {
  createReportedAppointment,
  createUniqueName,
  publishFeedPost,
} = require('../../dev/testData/administration');
const { fillField, getButton, getSheet, getText, openTab } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

const SEARCH_LABEL = 'Name, email or mobile';
const CLOCK_STEP_SECONDS = 30;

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

/** Fails three attempts. The clock then returns, so the next automatic attempt is not due. */
async function createFailingMailJob(api, admin, email) {
  let offsetSeconds = 0;
  async function advanceClockAndListJobKinds() {
    offsetSeconds += CLOCK_STEP_SECONDS;
    await api.put('/dev/clock', { offsetSeconds });
    return (await admin.get('/failing-jobs')).items.map(({ kind }) => kind);
  }

  await api.put('/dev/mailer', { isFailing: true });
  await api.post('/auth/reset-code', { email });
  await expect.poll(advanceClockAndListJobKinds).toContain('send_mail');
  await api.put('/dev/clock', { offsetSeconds: 0 });
}

test('an admin retries a failing job, which then succeeds', async ({ api, openApp }) => {
  const admin = await api.signInAs('admin');
  const { email } = (await api.createPatient()).user;
  await createFailingMailJob(api, admin, email);
  const page = await openApp(admin);
  await page.getByRole('button', { name: /keeps? failing/ }).click();
  await getText(page, 'Email').waitFor();
  await api.put('/dev/mailer', { isFailing: false });

  await getButton(page, 'Retry now').last().click();

  await expect(getText(page, 'Email')).toHaveCount(0);
  expect((await api.get('/dev/mail')).items.map(({ to }) => to)).toContain(email);
});
