import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

test('a doctor who is not verified can request deletion', async () => {
  await renderApp(await api.signUp('doctor', 'Sara Khan'));
  await openScreen(ROUTES.DELETION_REQUEST);

  await pressButton('Request deletion');
  await pressButton('Send request');

  expect(await screen.findByText(/^Your account will be deleted by /)).toBeOnTheScreen();
});

test("the admin's queue names the requester", async () => {
  await renderApp(await api.signInAs('admin'));
  await openScreen(ROUTES.ADMIN_DELETIONS);

  expect(await screen.findByText('Noman Kiani')).toBeOnTheScreen();
});
