const { createOrder, editPrescribedItem } = require('../../dev/testData/orders');
const { getButton, openScreen } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

test('pharmacy dashboard and order', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('pharmacist'));
  const orderCard = page.getByRole('button', { name: /Sana Tariq/ });
  await orderCard.waitFor();
  await captureScreen(page, 'orders-dashboard');
  await orderCard.click();
  await captureScreen(page, 'orders-fulfilment');
  await getButton(page, 'View prescription').click();
  await captureScreen(page, 'orders-prescription');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await captureQueryStates(page, 'orders-dashboard');
});

test('changed and rejected order', async ({ api, openApp }) => {
  const { doctor, pharmacist, prescription, order } = await createOrder(api);
  await pharmacist.post(`/orders/${order.id}/advance`, { status: 'preparing' });
  await editPrescribedItem(doctor, prescription, { dose: '850 mg' });
  const page = await openApp(pharmacist);
  await page.getByRole('button', { name: /Prescription changed/ }).click();
  await captureScreen(page, 'orders-changed');
  await getButton(page, 'Reject').click();
  await getButton(page, 'Out of stock').click();
  await captureScreen(page, 'orders-reject');
  await getButton(page, 'Reject order').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'orders-dashboard-empty');
});

test('order list and tracking', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'PatientOrders');
  await captureScreen(page, 'orders-list');
  await page.getByRole('button', { name: /Delivered/ }).click();
  await captureScreen(page, 'orders-tracking-delivered');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /Ready/ }).click();
  await captureScreen(page, 'orders-tracking');
  await captureQueryStates(page, 'orders-tracking');
});

test('sharing after a rejection', async ({ api, openApp }) => {
  const { patient, pharmacist, order } = await createOrder(api);
  await pharmacist.post(`/orders/${order.id}/reject`, { reason: 'Out of stock until Monday' });
  const page = await openApp(patient);
  await openScreen(page, 'OrderDetail', { orderId: order.id });
  await captureScreen(page, 'orders-tracking-rejected');
  await getButton(page, 'Choose a pharmacy').click();
  await captureScreen(page, 'orders-pharmacies');
  await page
    .getByRole('button', { name: /Delivers/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await captureScreen(page, 'orders-share');
});
