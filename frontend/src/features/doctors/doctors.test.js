import { screen, userEvent } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { CITIES, SPECIALTIES } from './labels';
import openapi from '../../../../backend/openapi.json';
import { createVerifiedProfessional } from '../../../dev/testData/professionals';

test.each([
  ['Specialty', SPECIALTIES],
  ['City', CITIES],
])("lists every value of the server's %s", (schemaName, values) => {
  expect(values).toEqual(openapi.components.schemas[schemaName].enum);
});

async function searchEndocrinologists(mode) {
  await renderApp(await api.createPatient());
  await openScreen(ROUTES.DOCTOR_SEARCH, { specialty: 'endocrinology', mode });
}

test('a profile shows the fee of a visit mode', async () => {
  await searchEndocrinologists();

  await userEvent.press(await screen.findByText('Dr. Shazia Rehman'));

  expect(await screen.findByText('At home · Rs 6,000')).toBeOnTheScreen();
});

test('a profile shows the distribution of ratings', async () => {
  await searchEndocrinologists();

  await userEvent.press(await screen.findByText('Dr. Shazia Rehman'));

  expect(await screen.findByLabelText('5 stars, 1 rating')).toBeOnTheScreen();
});

test('a home search shows the home visit fee', async () => {
  await searchEndocrinologists('home');

  expect(await screen.findByText('Rs 6,000')).toBeOnTheScreen();
});

test('the profile editor checks the home visit fee once home visits are offered', async () => {
  await renderApp(await createVerifiedProfessional(api, 'doctor'));
  await openScreen(ROUTES.DOCTOR_PROFILE_EDITOR);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'At home' }));
  await fillField('Home visit fee (Rs)', '50');
  await pressButton('Save');

  expect(await screen.findByText('Enter 100 or more')).toBeOnTheScreen();
});
