const { PASSWORD } = require('../../dev/testApi');
const { fillField, getButton, getSheet, getText, openTab } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

async function signIn(page, email, password) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await getButton(page, 'Sign in').click();
}

async function signUp(page, { email = 'new.user@example.com', phone = '0300 1234567' }) {
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Full name', 'Amna Riaz');
  await fillField(page, 'Email', email);
  await fillField(page, 'Mobile number', phone);
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Create account').click();
}

async function readResetCode(api, email) {
  const findMail = async () => (await api.get('/dev/mail')).items.find((mail) => mail.to === email);
  await expect.poll(findMail).toBeDefined();
  return (await findMail()).body.match(/\d{6}/)[0];
}

test('signs in with an email typed in capitals and with spaces', async ({ api, openApp }) => {
  const { user } = await api.createPatient();
  const page = await openApp();

  await signIn(page, ` ${user.email.toUpperCase()} `, PASSWORD);

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('names a wrong password', async ({ api, openApp }) => {
  const { user } = await api.createPatient();
  const page = await openApp();

  await signIn(page, user.email, 'wrong password');

  await expect(getText(page, "That email and password don't match.")).toBeVisible();
});

test("shows the server's refusal of a phone number on the form", async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, { phone: '042 35761234' });

  await expect(
    getText(page, 'Enter a Pakistani mobile number, like 0300 1234567').first(),
  ).toBeVisible();
});

test('says that an email already has an account', async ({ api, openApp }) => {
  const { user } = await api.createPatient();
  const page = await openApp();

  await signUp(page, { email: user.email });

  await expect(getText(page, 'This email already has an account').first()).toBeVisible();
});

test('asks before leaving an edited form', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Full name', 'Amna');

  await getButton(page, 'Back').click();
  await getButton(getSheet(page, 'Discard your changes?'), 'Discard').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

async function fillResetForm(page, api, email) {
  await getButton(page, 'Forgot password?').click();
  await fillField(page, 'Email', email);
  await getButton(page, 'Send code').click();
  await fillField(page, '6-digit code', await readResetCode(api, email));
  await fillField(page, 'New password', 'a brand new password');
}

test('resets the password with the emailed code', async ({ api, openApp }) => {
  const { user } = await api.createPatient();
  const page = await openApp();
  await fillResetForm(page, api, user.email);

  await getButton(page, 'Set new password').click();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('a reset whose reply was lost signs in on the second attempt', async ({ api, openApp }) => {
  const { user } = await api.createPatient();
  const page = await openApp();
  await fillResetForm(page, api, user.email);
  await page.route('**/auth/reset-password', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(page, 'Set new password').click();
  await page.getByText('This needs a connection').waitFor();

  await getButton(page, 'Set new password').click();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('returns to sign-in when the session has ended', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  await patient.post('/auth/logout');

  const page = await openApp(patient);

  await expect(getText(page, "You've been signed out. Sign in again to continue.")).toBeVisible();
});

test("signing out ends the server's session", async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openTab(page, 'More');

  await getButton(page, 'Sign out').click();
  await getButton(getSheet(page, 'Sign out of Nabz?'), 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(() => expect(patient.get('/me')).rejects.toThrow('401')).toPass();
});
