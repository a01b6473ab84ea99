const { PASSWORD } = require('../../dev/testApi');
const { LONG_NAME } = require('../../dev/testData/administration');
const { fillField, getButton, openTab, selectOption } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('sign-in and password reset', async ({ openApp }) => {
  const page = await openApp();
  await fillField(page, 'Email', 'syeda.kulsoom.fatima.gardezi@example.com');
  await captureScreen(page, 'auth-sign-in');
  await fillField(page, 'Password', 'wrong password');
  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-sign-in-error');
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'auth-forgot-password');
  await getButton(page, 'Send code').click();
  await getButton(page, 'Set new password').waitFor();
  await captureScreen(page, 'auth-reset-password');
});

test('sign-in of a suspended account', async ({ api, openApp }) => {
  const { user } = await api.createPatient();
  const admin = await api.signInAs('admin');
  await admin.post(`/users/${user.id}/suspend`, { reason: 'Abusive messages' });
  const page = await openApp();
  await fillField(page, 'Email', user.email);
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'auth-sign-in-suspended');
});

test('sign-up', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Create an account').click();
  await captureScreen(page, 'auth-sign-up');
  await selectOption(page, 'I am a', 'Doctor');
  await fillField(page, 'Full name', LONG_NAME);
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth-sign-up-errors');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'auth-discard-changes');
});

test('sign-out', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient({ name: LONG_NAME }));
  await openTab(page, 'More');
  await captureScreen(page, 'more-long-email');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'auth-sign-out');
});
