const { createPharmacist } = require('../../dev/testData/professionals');
const { fillField, getButton, getText, openScreen } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test('a pharmacist turns delivery off', async ({ api, openApp }) => {
  const pharmacist = await createPharmacist(api);
  const page = await openApp(pharmacist);
  await openScreen(page, 'PharmacyProfileEditor');

  await page.getByRole('switch', { name: 'Home delivery' }).click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Profile saved')).toBeVisible();
  expect((await pharmacist.get('/me/pharmacy-profile')).offersDelivery).toBe(false);
});

test('the dashboard asks for opening hours until they are saved', async ({ api, openApp }) => {
  const page = await openApp(await createPharmacist(api));

  await getButton(page, 'Set hours and delivery').click();
  await fillField(page, 'Opening hours', 'Every day, 9 am to 11 pm');
  await getButton(page, 'Save').click();

  await getText(page, 'No open orders').waitFor();
  await expect(getButton(page, 'Set hours and delivery')).toBeHidden();
});
