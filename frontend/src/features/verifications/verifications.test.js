import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { api, renderApp } from '@test/renderApp';

test('onboarding asks for the licence document', async () => {
  await renderApp(await api.signUp('doctor', 'Sara Khan'));

  await pressButton('Send for verification');

  expect(await screen.findByText('Add a photo or PDF of your licence')).toBeOnTheScreen();
});

test('the waiting screen opens the submitted details for editing', async () => {
  await renderApp(await api.signInAs('doctor', 'pending'));

  await pressButton('Edit details');

  expect(await screen.findByLabelText('Licence number')).toHaveDisplayValue('88412-S');
});

test('the admin opens a submission from the tab with a count', async () => {
  await renderApp(await api.signInAs('admin'));

  await userEvent.press(await screen.findByRole('tab', { name: /^Verify, \d+ new$/ }));
  await pressButton(/Hamza Siddiqui/);

  expect(
    await screen.findByRole('button', { name: 'Open the licence document' }),
  ).toBeOnTheScreen();
});
