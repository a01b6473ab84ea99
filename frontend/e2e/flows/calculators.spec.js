const {
  chooseRadio,
  fillField,
  getButton,
  getText,
  openScreen,
  openTab,
  pickDateTime,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');

async function openChildGrowth({ api, openApp }) {
  const parent = await api.createPatient();
  await parent.post('/patients', { name: 'Hania Riaz', dob: '2019-01-01', sex: 'female' });
  const page = await openApp(parent);
  await openScreen(page, 'ChildGrowth');
  return page;
}

test('acceptance check 10: 180 cm and 81 kg give BMI 25.0, over', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openTab(page, 'Health');
  await page.getByRole('button', { name: 'BMI calculator' }).click();

  await chooseRadio(page, 'Centimetres');
  await fillField(page, 'Height', '180');
  await fillField(page, 'Weight', '81');
  await getButton(page, 'Calculate').click();

  await expect(getText(page, '25.0')).toBeVisible();
  await expect(getText(page, 'Overweight')).toBeVisible();
});

test('7.0 kg at 365 days reads as below the usual range for a girl', async ({ api, openApp }) => {
  const page = await openChildGrowth({ api, openApp });

  await getButton(page, 'Add a measurement').click();
  await pickDateTime(page, 'Measured on', '2020-01-01');
  await fillField(page, 'Weight', '7.0');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'z-score -2.05')).toBeVisible();
  await expect(getText(page, 'Below the usual range')).toBeVisible();
});

test('a ticked milestone is still ticked after a restart', async ({ api, openApp }) => {
  const page = await openChildGrowth({ api, openApp });
  const checkbox = page.getByRole('checkbox', { name: 'Can hop on one leg' });
  await chooseRadio(page, 'Milestones');
  await checkbox.click();
  await getText(page, '1 of 5 reached').waitFor();

  await page.reload();
  await openScreen(page, 'ChildGrowth');
  await chooseRadio(page, 'Milestones');

  await expect(checkbox).toBeChecked();
});
