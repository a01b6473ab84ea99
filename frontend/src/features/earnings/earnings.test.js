import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { chooseRadio } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createDoctor } from '../../../dev/testData/professionals';

test('shows the platform fee of a year with paid visits', async () => {
  await renderApp(await api.signInAs('doctor'));
  await openScreen(ROUTES.EARNINGS);

  await chooseRadio('Year');

  expect(await screen.findByText('Platform fee (10%)')).toBeOnTheScreen();
});

test('says when a period has no earnings', async () => {
  await renderApp(await createDoctor(api));
  await openScreen(ROUTES.EARNINGS);

  expect(await screen.findByText('No earnings in this period')).toBeOnTheScreen();
});
