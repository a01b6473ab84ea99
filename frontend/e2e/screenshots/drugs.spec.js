const { fillField, getButton, getText, openScreen } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

async function checkNames(page, names) {
  await fillField(page, 'Add a medicine', names);
  await getButton(page, 'Check interactions').click();
}

test('checker for a patient', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'InteractionChecker');
  await captureScreen(page, 'drugs-checker-empty');
  await checkNames(page, 'warfarin, Disprin');
  await captureScreen(page, 'drugs-checker-patient');
  await getButton(page, 'Clear').click();
  await checkNames(page, 'warfrin, Panadol, Calpol');
  await captureScreen(page, 'drugs-checker-no-data');
});

test('checker for a professional', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('pharmacist'));
  await openScreen(page, 'InteractionChecker');
  await checkNames(page, 'Klaricid, Zocor, Norvasc');
  await captureScreen(page, 'drugs-checker-professional');
});

test('rules and brands', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'AdminDrugData');
  await captureScreen(page, 'drugs-admin-rules');
  await page.getByRole('button', { name: /sacubitril/ }).click();
  await captureScreen(page, 'drugs-admin-rule-editor');
  await getButton(page, 'Any of these: Add a class').click();
  await captureScreen(page, 'drugs-admin-classes');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Brands' }).click();
  await captureScreen(page, 'drugs-admin-brands');
  await page.getByRole('button', { name: /^Amclav/ }).click();
  await captureScreen(page, 'drugs-admin-brand-editor');
});

test('an added brand', async ({ api, openApp }) => {
  const admin = await api.signInAs('admin');
  const { id } = await admin.post('/drug-brands', {
    name: 'Tramacet Prolonged Relief Paediatric',
    ingredients: ['tramadol', 'paracetamol'],
  });
  const page = await openApp(admin);
  await openScreen(page, 'AdminDrugData');
  await fillField(page, 'Drug or class', 'Joshanda');
  await getText(page, 'Nothing matches').waitFor();
  await captureScreen(page, 'drugs-admin-empty');
  await openScreen(page, 'AdminDrugBrandEditor', { brandId: id });
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'drugs-admin-delete');
});
