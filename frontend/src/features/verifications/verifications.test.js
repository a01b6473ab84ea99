import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { useToastStore } from '@/services/toasts';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createDoctor } from '../../../dev/testData/professionals';

test('onboarding asks for the licence document', async () => {
  await renderApp(await api.signUp('doctor', 'Sara Khan'));

  await pressButton('Send for verification');

  const [fieldError] = await screen.findAllByText('Add a photo or PDF of your licence');
  expect(fieldError).toBeOnTheScreen();
});

test('a verified doctor who removed the document is told so in a toast', async () => {
  await renderApp(await createDoctor(api));
  await openScreen(ROUTES.VERIFICATION_FORM);
  await pressButton('Remove Licence');

  await pressButton('Send for verification');

  await waitFor(() =>
    expect(useToastStore.getState().toast?.message).toBe('Add a photo or PDF of your licence'),
  );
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

test('a suggested rejection reason is added to the typed one', async () => {
  const { user } = await api.signInAs('doctor', 'pending');
  await renderApp(await api.signInAs('admin'));
  await openScreen(ROUTES.VERIFICATION_REVIEW, { userId: user.id });
  await pressButton('Reject');

  await fillField('Reason', 'The stamp is missing.');
  await pressButton('Expired');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'The stamp is missing. This licence has expired. Send the renewed one.',
  );
});
