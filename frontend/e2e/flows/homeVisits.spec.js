const { createDoctor } = require('../../dev/testData/professionals');
const { fillField, getButton, getText, openScreen } = require('../support/actions');
const { payInWallet } = require('../support/checkout');
const { expect, test } = require('../support/fixtures');

test('acceptance check 7: Doctor at Home opens Plans without a plan', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());

  await getButton(page, 'Doctor at Home').click();

  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  await expect(getText(page, "Each visit also costs the doctor's home visit fee")).toBeVisible();
});

test('a home visit goes from plan purchase to confirmation', async ({ api, openApp }) => {
  const doctor = await createDoctor(api);
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'HomeVisitRequest', { doctorId: doctor.user.id });
  await payInWallet(page);
  await getButton(page, 'Continue').click();

  await getButton(page, 'Request a home visit').click();
  await fillField(page, 'Address', 'House 42, Model Town');
  await fillField(page, 'Reason for the visit', 'Swollen ankles');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: '4:00 pm to 7:00 pm' }).click();
  await getButton(page, 'Send request').click();
  await expect(getText(page, 'Requested')).toBeVisible();

  const doctorPage = await openApp(doctor);
  await getButton(doctorPage, 'Choose a time').click();
  await doctorPage.getByRole('radio', { name: '5:30 pm' }).click();
  await getButton(doctorPage, 'Accept request').click();
  await payInWallet(page, 'Pay Rs 4,000');

  await expect(getText(page, 'Your visit is confirmed')).toBeVisible();
  await expect(getText(page, 'Tomorrow, 5:30 pm')).toBeVisible();
});
