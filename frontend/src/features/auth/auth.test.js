import { screen, userEvent } from '@testing-library/react-native';

import { api, renderApp } from '@test/renderApp';

import { PASSWORD } from '../../../dev/testApi';

test('signs in and shows the tabs of the role', async () => {
  const { user } = await api.createPatient();
  await renderApp();

  await userEvent.paste(await screen.findByLabelText('Email'), user.email);
  await userEvent.paste(screen.getByLabelText('Password'), PASSWORD);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('names a password that is too short at sign-up', async () => {
  await renderApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Create an account' }));

  await userEvent.paste(await screen.findByLabelText('Password'), 'short');
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('asks for the emailed code after a reset request', async () => {
  await renderApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Forgot password?' }));

  await userEvent.paste(await screen.findByLabelText('Email'), 'nobody@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});
