import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { buyPlan } from '../../../dev/testData/appointments';

test('says that cancelling a plan refunds nothing', async () => {
  const patient = await api.createPatient();
  await buyPlan(api, patient);
  await renderApp(patient);
  await openScreen(ROUTES.PLANS);

  await pressButton('Cancel plan');

  expect(await screen.findByText(/the remaining days aren't refunded/)).toBeOnTheScreen();
});

test('an admin creates a plan with a price typed with a comma', async () => {
  const admin = await api.signInAs('admin');
  await renderApp(admin);
  await openScreen(ROUTES.ADMIN_PLANS);
  await pressButton('New plan');

  await fillField('Plan name', 'Family');
  await fillField('Price (Rs)', '1,500');
  await pressButton('Save');

  await screen.findByText('Plan saved');
  expect((await admin.get('/plans')).items).toContainEqual(
    expect.objectContaining({ name: 'Family', pricePkr: 1500 }),
  );
});

test('an admin must give a reason for free days', async () => {
  await renderApp(await api.signInAs('admin'));
  await openScreen(ROUTES.ADMIN_SUBSCRIPTIONS);
  await pressButton(/Sana Tariq/);

  await fillField('Days to add', '5');
  await pressButton('Add free days');

  expect(await screen.findByText("This can't be left empty")).toBeOnTheScreen();
});
