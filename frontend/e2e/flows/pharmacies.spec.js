const { createPharmacist } = require('../../dev/testData/professionals');
const { getButton, getText, openScreen } = require('../support/actions');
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
