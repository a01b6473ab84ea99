const { LONG_NAMES } = require('../../dev/testData/longNamedRecord');
const { chooseRadio, getButton, getText, openScreen } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('BMI calculator', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'BmiCalculator');
  await captureScreen(page, 'bmi-empty');
  await getButton(page, 'Use 5 ft 4 in and 68.5 kg').click();
  await captureScreen(page, 'bmi');
  await chooseRadio(page, 'Under 18');
  await captureScreen(page, 'bmi-child');
});

test('child growth', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'ChildGrowth');
  await getText(page, 'In the usual range').waitFor();
  await captureScreen(page, 'growth');
  await getText(page, /^Curves: WHO/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'growth-measurements');
  await getButton(page, 'Add a measurement').click();
  await captureScreen(page, 'growth-editor');
  await getButton(page, 'Close').click();
  await chooseRadio(page, 'Milestones');
  await captureScreen(page, 'growth-milestones');
  await getButton(page, /^Set the date/)
    .first()
    .click();
  await captureScreen(page, 'growth-milestone-editor');
});

test('child growth without measurements', async ({ api, openApp }) => {
  const parent = await api.createPatient();
  const page = await openApp(parent);
  await openScreen(page, 'ChildGrowth');
  await captureScreen(page, 'growth-no-child');
  for (const name of [LONG_NAMES.child, 'Ali Gardezi']) {
    await parent.post('/patients', { name, dob: '2024-06-01', sex: 'male' });
  }
  await page.getByRole('radio', { name: 'Ali Gardezi' }).waitFor();
  await captureScreen(page, 'growth-empty');
});
