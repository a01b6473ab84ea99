const { createUniqueName } = require('../../dev/testData/administration');
const { bookAppointment } = require('../../dev/testData/appointments');
const { createDoctor } = require('../../dev/testData/professionals');
const { getButton, openScreen } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test('withdraws a deletion request', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  await patient.post('/deletion-requests');
  const page = await openApp(patient);
  await openScreen(page, 'DeletionRequest');

  await getButton(page, 'Withdraw request').click();

  await expect(getButton(page, 'Request deletion')).toBeVisible();
});

test('a requested deletion is settled and completed, which signs the patient out', async ({
  api,
  openApp,
}) => {
  const name = createUniqueName('Amna');
  const patient = await api.createPatient({ name });
  await bookAppointment(api, patient, await createDoctor(api));
  const patientPage = await openApp(patient);
  await openScreen(patientPage, 'DeletionRequest');
  await getButton(patientPage, 'Request deletion').click();
  await getButton(patientPage, 'Send request').click();
  const page = await openApp(await api.signInAs('admin'));
  const card = page.getByRole('group', { name });

  await page.getByRole('button', { name: /deletion request/ }).click();
  await getButton(card, 'Settle account').click();
  await getButton(page, 'Settle now').click();
  await getButton(card, 'Delete account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(card).toHaveCount(0);
  await expect(getButton(patientPage, 'Sign in')).toBeVisible();
});
