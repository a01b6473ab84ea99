const { LONG_NAMES } = require('../../dev/testData/longNamedRecord');
const { createUnclaimedPatient } = require('../../dev/testData/patients');
const {
  chooseRadio,
  fillField,
  getButton,
  getSheet,
  getText,
  openScreen,
} = require('../support/actions');
const { attachFile, SAMPLE_IMAGE } = require('../support/files');
const { test } = require('../support/fixtures');
const { continueToSteps, fillDemographics } = require('../support/patients');
const { captureScreen } = require('../support/screenshots');

test('wizard steps 1 to 4', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('patient', 'Amna Riaz'));
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'wizard-1-demographics');
  await fillDemographics(page);
  await continueToSteps(page, 2);
  await chooseRadio(page, 'Weight');
  await fillField(page, 'Reading', '68.5');
  await getButton(page, 'Add reading').click();
  await captureScreen(page, 'wizard-2-vitals');
  await continueToSteps(page, 3);
  await captureScreen(page, 'wizard-3-allergies-empty');
  await fillField(page, 'Allergic to', 'Penicillin');
  await chooseRadio(page, 'Severe');
  await getButton(page, 'Add allergy').click();
  await captureScreen(page, 'wizard-3-allergies');
  await continueToSteps(page, 4);
  await captureScreen(page, 'wizard-4-family-history');
});

test('wizard step 5', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('patient', 'Amna Riaz'));
  await fillDemographics(page);
  await continueToSteps(page, 2, 3, 4, 5);
  await captureScreen(page, 'wizard-5-empty');
  await getButton(page, 'Add a lab result').click();
  await chooseRadio(page, 'HbA1c');
  await fillField(page, 'Result', '7.8');
  await fillField(page, 'Unit', '%');
  await getButton(page, 'Add lab result').click();
  await getButton(page, 'Add a medicine').click();
  await fillField(page, 'Medicine', 'Metformin');
  await captureScreen(page, 'wizard-5-medicine');
  await getButton(page, 'Add medicine').click();
  await attachFile(page);
  await getButton(page, /^lab-report/).waitFor();
  await captureScreen(page, 'wizard-5-records');
});

test('a restored draft', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'PatientWizard');
  await fillDemographics(page, { name: LONG_NAMES.child });
  await captureScreen(page, 'wizard-1-family-member');
  await continueToSteps(page, 2, 3, 4, 5);
  await page.route(`${api.url}/files`, () => {});
  await attachFile(page, { file: SAMPLE_IMAGE });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('storedFile'));
  await page.reload();
  await openScreen(page, 'PatientWizard');
  await getText(page, 'ecg').waitFor();
  await captureScreen(page, 'wizard-restored');
  await getButton(page, 'Start over').click();
  await captureScreen(page, 'wizard-start-over');
});

test('a duplicate patient', async ({ api, openApp }) => {
  const { doctor } = await createUnclaimedPatient(api, { name: LONG_NAMES.child });
  const page = await openApp(doctor);
  await openScreen(page, 'PatientWizard');
  await fillDemographics(page, { name: LONG_NAMES.child, dob: '1958-02-03', sex: 'Male' });
  await getButton(page, 'Continue').click();
  await getButton(page, 'Open their record').waitFor();
  await captureScreen(page, 'wizard-duplicate');
});

test('a draft edited after a lost reply', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'PatientWizard');
  await fillDemographics(page, { name: 'Hania Riaz' });
  const dropReply = (route) => route.fetch().then(() => route.abort());
  await page.route(`${api.url}/patients`, dropReply, { times: 1 });
  await getButton(page, 'Save now').click();
  await chooseRadio(page, 'B+');
  await getButton(page, 'Save now').click();
  await getSheet(page, 'This profile is already saved').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'wizard-already-saved');
});
