const { fillField, getButton } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('sign-in and password reset', async ({ openApp }) => {
  const page = await openApp();
  await fillField(page, 'Email', 'nobody@example.com');
  await captureScreen(page, 'auth-sign-in');
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'auth-forgot-password');
  await getButton(page, 'Send code').click();
  await getButton(page, 'Set new password').waitFor();
  await captureScreen(page, 'auth-reset-password');
});

test('sign-up', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Full name', 'Amna Riaz');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth-sign-up-errors');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'auth-discard-changes');
});
