import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, pressButton } from '@test/actions';
import { api, renderApp } from '@test/renderApp';

import { PASSWORD } from '../../../dev/testApi';

test('signs in and shows the tabs of the role', async () => {
  const { user } = await api.createPatient();
  await renderApp();

  await fillField('Email', user.email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('names a password that is too short at sign-up', async () => {
  await renderApp();
  await pressButton('Create an account');

  await fillField('Password', 'short');
  await pressButton('Create account');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('asks for the emailed code after a reset request', async () => {
  await renderApp();
  await pressButton('Forgot password?');

  await fillField('Email', 'nobody@example.com');
  await pressButton('Send code');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('a suspended user can write to support', async () => {
  const { user } = await api.createPatient();
  const admin = await api.signInAs('admin');
  await admin.post(`/users/${user.id}/suspend`, { reason: 'Abusive messages' });
  await renderApp();
  await fillField('Email', user.email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');

  await pressButton('support@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@example.com');
});
