const { createLongNamedOrder } = require('../../dev/testData/longNamedPrescription');
const { createOrder, editPrescribedItem } = require('../../dev/testData/orders');
const { fillField, getButton, getText, openScreen } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

const TALL_SCREEN = { viewport: { width: 390, height: 1300 } };

test('pharmacy dashboard and order', async ({ api, openApp }) => {
  const page = await openApp((await createLongNamedOrder(api)).pharmacist, TALL_SCREEN);
  const orderCard = page.getByRole('button', { name: /Order \d+/ });
  await orderCard.waitFor();
  await captureScreen(page, 'orders-dashboard');
  await orderCard.click();
  await captureScreen(page, 'orders-fulfilment');
  await getButton(page, 'View prescription').click();
  await captureScreen(page, 'orders-prescription');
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
});

test('completed order', async ({ api, openApp }) => {
  const { pharmacist, order } = await createOrder(api);
  await pharmacist.post(`/orders/${order.id}/advance`, { status: 'ready', totalPkr: 640 });
  const page = await openApp(pharmacist);
  await openScreen(page, 'OrderDetail', { orderId: order.id });
  await getButton(page, 'Mark collected').click();
  await captureScreen(page, 'orders-complete');
  await getButton(page, 'Complete order').click();
  await getText(page, 'Timeline').waitFor();
  await captureScreen(page, 'orders-fulfilment-closed');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'orders-dashboard-empty');
});

test('order list and tracking', async ({ api, openApp }) => {
  const { patient, pharmacist, order } = await createLongNamedOrder(api);
  const page = await openApp(patient);
  await openScreen(page, 'PatientOrders');
  await captureScreen(page, 'orders-list');
  await page.getByRole('button', { name: /Order \d+/ }).click();
  await captureScreen(page, 'orders-tracking');
  await getButton(page, 'Cancel order').click();
  await captureScreen(page, 'orders-cancel');
  await getButton(page, 'Keep order').click();
  await pharmacist.post(`/orders/${order.id}/advance`, {
    status: 'completed',
    totalPkr: 12_640,
    note: 'Keep the tablets away from heat.',
  });
  await getText(page, 'Order delivered').scrollIntoViewIfNeeded();
  await captureScreen(page, 'orders-tracking-delivered');
});

test('empty order list', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'PatientOrders');
  await captureScreen(page, 'orders-list-empty');
});

test('sharing after a rejection', async ({ api, openApp }) => {
  const { patient, pharmacist, order } = await createLongNamedOrder(api);
  await pharmacist.post(`/orders/${order.id}/reject`, { reason: 'Out of stock until Monday' });
  const page = await openApp(patient);
  await openScreen(page, 'OrderDetail', { orderId: order.id });
  await captureScreen(page, 'orders-tracking-rejected');
  await getButton(page, 'Choose a pharmacy').click();
  await captureScreen(page, 'orders-pharmacies');
  await fillField(page, 'Name or area', 'Gwadar');
  await getText(page, 'No pharmacy found').waitFor();
  await captureScreen(page, 'orders-pharmacies-empty');
  await getButton(page, 'Clear').click();
  await page
    .getByRole('button', { name: /^Al-Barakah/ })
    .first()
    .click();
  await captureScreen(page, 'orders-share');
});
