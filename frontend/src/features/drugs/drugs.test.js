import { screen, userEvent } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

async function openScreenAs(role, routeName) {
  await renderApp(await api.signInAs(role));
  await openScreen(routeName);
}

async function checkNames(names) {
  await openScreenAs('pharmacist', ROUTES.INTERACTION_CHECKER);
  await fillField('Add a medicine', names);
  await pressButton('Check interactions');
}

test('shows a professional the clinical note', async () => {
  await checkNames('Plavix, Risek');

  expect(await screen.findByText(/Prefer pantoprazole/)).toBeOnTheScreen();
});

test('reports a pair without a rule as having no data', async () => {
  await checkNames('Panadol, Glucophage');

  expect(await screen.findByText('No data for 1 pair')).toBeOnTheScreen();
});

test('asks for a second medicine', async () => {
  await checkNames('Panadol');

  expect(await screen.findByText('Add at least two medicines')).toBeOnTheScreen();
});

test('names the limit of ten medicines', async () => {
  await checkNames('a, b, c, d, e, f, g, h, i, j, k');

  expect(await screen.findByText(/up to ten medicines/)).toBeOnTheScreen();
});

test('opens a rule from the search results', async () => {
  await openScreenAs('admin', ROUTES.ADMIN_DRUG_DATA);

  await fillField('Drug or class', 'Lamictal');
  await userEvent.press(await screen.findByText('Lamotrigine'));

  expect(await screen.findByDisplayValue('valproate')).toBeOnTheScreen();
});

test('names a brand that already exists', async () => {
  await openScreenAs('admin', ROUTES.ADMIN_DRUG_BRAND_EDITOR);

  await fillField('Brand name', 'panadol');
  await fillField('Ingredients', 'paracetamol');
  await pressButton('Save');

  expect(await screen.findAllByText(/already has this name/)).not.toHaveLength(0);
});
