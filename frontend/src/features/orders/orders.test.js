import { screen, userEvent } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createLongNamedOrder } from '../../../dev/testData/longNamedPrescription';
import { createOrder } from '../../../dev/testData/orders';
import { createPrescribedPatient } from '../../../dev/testData/prescriptions';

test('shares a prescription and shows its tracking', async () => {
  const { patient, prescription } = await createPrescribedPatient(api);
  await renderApp(patient);
  await openScreen(ROUTES.SHARE_PRESCRIPTION, { prescriptionId: prescription.id });

  const [firstPharmacy] = await screen.findAllByRole('button', { name: /Verified/ });
  await userEvent.press(firstPharmacy);
  await pressButton('Agree and share');

  expect(await screen.findByText('Sent to the pharmacy')).toBeOnTheScreen();
});

test('the patient cancels a received order from the order list', async () => {
  const { patient, order } = await createOrder(api);
  await renderApp(patient);
  await openScreen(ROUTES.PATIENT_ORDERS);

  await pressButton(new RegExp(`Order ${order.number}`));
  await pressButton('Cancel order');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
});

test("a refill starts from the previous order's delivery address", async () => {
  const { patient, pharmacist, order } = await createLongNamedOrder(api);
  await pharmacist.post(`/orders/${order.id}/advance`, { status: 'completed' });
  await renderApp(patient);
  await openScreen(ROUTES.ORDER_DETAIL, { orderId: order.id });

  await pressButton('Order a refill (1 left)');

  expect(await screen.findByLabelText('Delivery address')).toHaveDisplayValue(/^House 214-B/);
});

test('the pharmacist opens the shared prescription from the dashboard', async () => {
  const { pharmacist } = await createOrder(api);
  await renderApp(pharmacist);

  await pressButton(/Amna Riaz/);
  await pressButton('View prescription');

  expect(await screen.findByRole('button', { name: 'Print' })).toBeOnTheScreen();
});

test("the pharmacist's order shows the doctor's directions and notes", async () => {
  const { pharmacist, order } = await createOrder(api, { notes: 'Do not substitute.' });
  await renderApp(pharmacist);

  await openScreen(ROUTES.ORDER_DETAIL, { orderId: order.id });

  expect(await screen.findByText('Take with a full glass of water.')).toBeOnTheScreen();
  expect(screen.getByText('Do not substitute.')).toBeOnTheScreen();
});
