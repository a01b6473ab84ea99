/** On a slow link, the user acts while a read, or the refetch after a write, is still pending. */
const { createThread } = require('../../dev/testData/chat');
const { addDueMedication, addMedication } = require('../../dev/testData/medications');
const { createOrder } = require('../../dev/testData/orders');
const { createTreatedPatient } = require('../../dev/testData/patients');
const {
  fillField,
  getButton,
  getText,
  openScreen,
  openTab,
  pickDateTime,
} = require('../support/actions');
const { sendText } = require('../support/chat');
const { expect, test } = require('../support/fixtures');

function blockReads(page, api) {
  return page.route(`${api.url}/**`, async (route) => {
    if (route.request().method() !== 'GET') await route.continue();
  });
}

test('a taken dose is no longer offered', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  await addDueMedication(patient);
  const page = await openApp(patient);
  const takeButton = page.getByRole('button', { name: /^Take Metformin/ });
  await takeButton.waitFor();
  await blockReads(page, api);

  await takeButton.click();

  await expect(getText(page, 'Taken')).toBeVisible();
});

test('moving a second reminder time keeps the first', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const { id: medicationId, patientId } = await addMedication(patient);
  const page = await openApp(patient);
  await openScreen(page, 'MedicationDetail', { patientId, medicationId });
  await getText(page, 'Reminder times').waitFor();
  await blockReads(page, api);

  await pickDateTime(page, 'Morning', '07:00');
  await getText(page, 'Reminder moved').waitFor();
  await pickDateTime(page, 'Night', '21:00');

  await expect
    .poll(() => patient.get(`/patients/${patientId}/medications/${medicationId}`))
    .toMatchObject({ reminderTimes: { morning: '07:00', night: '21:00' } });
});

test('an advanced order offers its next step', async ({ api, openApp }) => {
  const page = await openApp((await createOrder(api)).pharmacist);
  await page.getByRole('button', { name: /Amna Riaz/ }).click();
  await getButton(page, 'Start preparing').waitFor();
  await blockReads(page, api);

  await getButton(page, 'Start preparing').click();

  await expect(getButton(page, 'Mark ready')).toBeEnabled();
});

test('a saved note shows on its visit', async ({ api, openApp }) => {
  const { doctor, appointmentId } = await createTreatedPatient(api);
  const page = await openApp(doctor);
  await openScreen(page, 'AppointmentDetail', { appointmentId });
  await getButton(page, /^Write visit note/).click();
  await fillField(page, 'Complaint', 'Fever for 3 days');
  await blockReads(page, api);

  await getButton(page, 'Save note').click();

  await expect(page.getByRole('button', { name: 'Edit note' })).toBeVisible();
});

test('a saved urgent vital shows its warning', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openTab(page, 'Health');
  await getButton(page, 'Add a reading').click();
  await fillField(page, 'Upper (systolic)', '70');
  await fillField(page, 'Lower (diastolic)', '40');
  await blockReads(page, api);

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Get medical care now.');
});

test('a message that is sent while the history loads stays visible', async ({ api, openApp }) => {
  const { patient, appointmentId } = await createThread(api);
  const page = await openApp(patient);
  await blockReads(page, api);
  await openScreen(page, 'Thread', { appointmentId });

  await sendText(page, 'Should I fast?');

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
});
