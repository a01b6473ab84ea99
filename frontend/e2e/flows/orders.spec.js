const { getDateAhead } = require('../../dev/testData/appointments');
const { createOrder, editPrescribedItem } = require('../../dev/testData/orders');
const { createPrescribedPatient } = require('../../dev/testData/prescriptions');
const { createPharmacist } = require('../../dev/testData/professionals');
const { fillField, getButton, getText, openScreen, pickDateTime } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

async function openOrder(openApp, account, order) {
  const page = await openApp(account);
  await openScreen(page, 'OrderDetail', { orderId: order.id });
  await getButton(page, 'View prescription').waitFor();
  return page;
}

test('acceptance check 8: the patient sees ready with pickup at 17:00 and gets a push', async ({
  api,
  openApp,
}) => {
  const { patient, pharmacist, order } = await createOrder(api);
  const [patientPage, pharmacistPage] = await Promise.all([
    openOrder(openApp, patient, order),
    openApp(pharmacist),
  ]);

  await pharmacistPage.getByRole('button', { name: /Amna Riaz/ }).click();
  await pickDateTime(pharmacistPage, 'Pickup time', '17:00');
  await pickDateTime(pharmacistPage, 'Day', getDateAhead(1));
  await fillField(pharmacistPage, 'Total', '1,640');
  await pharmacistPage.getByRole('radio', { name: 'Ready' }).click();
  await getButton(pharmacistPage, 'Mark ready').click();

  await expect(patientPage.getByRole('heading', { name: 'Your order is ready' })).toBeVisible();
  await expect(getText(patientPage, 'Tomorrow, 5:00 pm')).toBeVisible();
  await expect(getText(patientPage, 'Rs 1,640')).toBeVisible();
  await expect
    .poll(() => patientPage.evaluate(() => globalThis.nabzNotificationTray.notifications))
    .toContainEqual(expect.objectContaining({ title: 'Your order is ready' }));
});

test('a prescription shared for delivery appears on the open pharmacy dashboard', async ({
  api,
  openApp,
}) => {
  const { patient, prescription } = await createPrescribedPatient(api);
  const pharmacist = await createPharmacist(api, { pharmacyName: 'Ravi Chemists' });
  const [patientPage, pharmacistPage] = await Promise.all([openApp(patient), openApp(pharmacist)]);
  await expect(getText(pharmacistPage, 'No open orders')).toBeVisible();

  await openScreen(patientPage, 'PrescriptionDetail', { prescriptionId: prescription.id });
  await getButton(patientPage, 'Share with pharmacy').click();
  await fillField(patientPage, 'Name or area', 'ravi chem');
  await patientPage.getByRole('button', { name: /Ravi Chemists/ }).click();
  await patientPage.getByRole('radio', { name: 'Delivery' }).click();
  await fillField(patientPage, 'Delivery address', 'House 7, Garden Town');
  await getButton(patientPage, 'Agree and share').click();

  await expect(getText(patientPage, 'Sent to the pharmacy')).toBeVisible();
  await pharmacistPage.getByRole('button', { name: /Amna Riaz/ }).click();
  await expect(getText(pharmacistPage, 'House 7, Garden Town')).toBeVisible();
});

test('a dose edit needs the acknowledgement of a pharmacist who is preparing', async ({
  api,
  openApp,
}) => {
  const { doctor, pharmacist, prescription, order } = await createOrder(api);
  const page = await openOrder(openApp, pharmacist, order);
  await getButton(page, 'Start preparing').click();
  await getButton(page, 'Mark ready').waitFor();

  await editPrescribedItem(doctor, prescription, { dose: '850 mg' });

  await expect(getText(page, 'Was: Metformin 500 mg')).toBeVisible();
  await expect(getText(page, 'Now: Metformin 850 mg')).toBeVisible();
  await expect(getButton(page, 'Mark ready')).toBeHidden();
  await getButton(page, 'Acknowledge change').click();
  await getButton(page, 'Mark ready').click();
  await expect(getButton(page, 'Mark collected')).toBeVisible();
});

test('the patient reads the reason for a rejection', async ({ api, openApp }) => {
  const { patient, pharmacist, order } = await createOrder(api);
  const pharmacistPage = await openOrder(openApp, pharmacist, order);

  await getButton(pharmacistPage, 'Reject').click();
  await getButton(pharmacistPage, 'Out of stock').click();
  await getButton(pharmacistPage, 'Reject order').click();

  await expect(getText(await openOrder(openApp, patient, order), 'Out of stock')).toBeVisible();
});

test('the patient orders a refill after the handover', async ({ api, openApp }) => {
  const { patient, pharmacist, order } = await createOrder(api, { refillCount: 1 });
  const pharmacistPage = await openOrder(openApp, pharmacist, order);
  await pharmacistPage.getByRole('radio', { name: 'Collected' }).click();
  await getButton(pharmacistPage, 'Mark collected').click();
  await getButton(pharmacistPage, 'Complete order').click();
  const patientPage = await openOrder(openApp, patient, order);

  await getButton(patientPage, 'Order a refill (1 left)').click();
  await getButton(patientPage, 'Agree and share').click();

  await expect(getText(patientPage, 'Sent to the pharmacy')).toBeVisible();
});
