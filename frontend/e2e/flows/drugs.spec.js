const { buildItem } = require('../../dev/testData/prescriptions');
const { fillField, getButton, getText, openScreen, openTab } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

async function openChecker(openApp, account) {
  const page = await openApp(account);
  await openTab(page, 'More');
  await getButton(page, 'Interaction checker').click();
  return page;
}

test('acceptance check 9: warfarin with aspirin shows a major interaction and its note', async ({
  api,
  openApp,
}) => {
  const page = await openChecker(openApp, await api.createPatient());

  for (const name of ['warfarin', 'aspirin']) {
    await fillField(page, 'Add a medicine', name);
    await getButton(page, 'Add').click();
  }
  await getButton(page, 'Check interactions').click();

  await expect(getText(page, 'Warfarin + Aspirin')).toBeVisible();
  await expect(getText(page, 'Major interaction')).toBeVisible();
  await expect(page.getByText('Together these raise the risk of bleeding.')).toBeVisible();
  await expect(getText(page, 'This is not medical advice')).toBeVisible();
});

test('a misspelled name has no data until its suggestion is chosen', async ({ api, openApp }) => {
  const page = await openChecker(openApp, await api.createPatient());

  await fillField(page, 'Add a medicine', 'warfrin, Disprin');
  await getButton(page, 'Check interactions').click();
  await expect(getText(page, 'No data for “warfrin”')).toBeVisible();
  await expect(getText(page, 'Major interaction')).toBeHidden();
  await getButton(page, 'Warfarin').click();

  await expect(getText(page, 'Major interaction')).toBeVisible();
});

test("checks the patient's current medicines in one tap", async ({ api, openApp }) => {
  const medications = [buildItem({ drug: 'Lowplat' }), buildItem({ drug: 'Risek' })];
  const page = await openChecker(openApp, await api.createPatient({ medications }));

  await getButton(page, 'Check my current medicines').click();

  await expect(getText(page, 'Moderate interaction')).toBeVisible();
});

test("an admin's new brand is used by the next check", async ({ api, openApp }) => {
  const admin = await api.signInAs('admin');
  const page = await openApp(admin);
  await openScreen(page, 'AdminDrugData');

  await page.getByRole('radio', { name: 'Brands' }).click();
  await getButton(page, 'Add a brand').click();
  await fillField(page, 'Brand name', 'Dardnil');
  await fillField(page, 'Ingredients', 'Naproxen + caffeine');
  await getButton(page, 'Save').click();
  await fillField(page, 'Name or ingredient', 'dard');

  await expect(getText(page, 'naproxen + caffeine')).toBeVisible();
  const check = await admin.post('/interaction-checks', { drugs: ['Dardnil', 'warfarin'] });
  expect(check.interactions).toMatchObject([{ severity: 'major' }]);
});

test('restoring an edited rule brings back its shipped severity', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'AdminDrugData');
  await fillField(page, 'Drug or class', 'ramelteon');

  await page.getByRole('button', { name: /^Major Ramelteon/ }).click();
  await page.getByRole('radio', { name: 'Minor' }).click();
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: /^Minor Edited Ramelteon/ }).click();
  await getButton(page, 'Restore original').click();
  await getButton(page.getByRole('dialog'), 'Restore original').click();

  await expect(page.getByRole('button', { name: /^Major Ramelteon/ })).toBeVisible();
});
