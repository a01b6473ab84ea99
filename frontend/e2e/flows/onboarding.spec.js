const { PASSWORD } = require('../../dev/testApi');
const { createUnclaimedPatient } = require('../../dev/testData/patients');
const { createDoctor } = require('../../dev/testData/professionals');
const {
  chooseRadio,
  fillField,
  getButton,
  getSheet,
  getText,
  openScreen,
  openTab,
} = require('../support/actions');
const { attachFile } = require('../support/files');
const { expect, test } = require('../support/fixtures');
const { continueToSteps, enterClaimCode, fillDemographics } = require('../support/patients');

test('acceptance check 1: a medication, a lab result and a file from the wizard are in Medical History', async ({
  openApp,
}) => {
  const page = await openApp();
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Full name', 'Amna Riaz');
  await fillField(page, 'Email', 'amna.wizard@example.com');
  await fillField(page, 'Mobile number', '0300 1234567');
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Create account').click();

  await fillDemographics(page);
  await continueToSteps(page, 2, 3, 4, 5);
  await getButton(page, 'Add a medicine').click();
  await fillField(page, 'Medicine', 'Metformin');
  await fillField(page, 'Dose', '500 mg');
  await getButton(page, 'Add medicine').click();
  await getButton(page, 'Add a lab result').click();
  await fillField(page, 'Test name', 'HbA1c');
  await fillField(page, 'Result', '7.8');
  await getButton(page, 'Add lab result').click();
  await attachFile(page);
  await getButton(page, /^lab-report/).waitFor();
  await getButton(page, 'Save profile').click();

  await openTab(page, 'Health');
  await chooseRadio(page, 'Medicines');
  await expect(getButton(page, /^Metformin 500 mg/)).toBeVisible();
  await chooseRadio(page, 'Labs');
  await expect(getText(page, 'HbA1c')).toBeVisible();
  await chooseRadio(page, 'Files');
  await expect(getText(page, 'lab-report')).toBeVisible();
});

test('step 5 returns with everything typed after the app is killed', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('patient', 'Amna Riaz'));
  await fillDemographics(page);
  await continueToSteps(page, 2, 3);
  await fillField(page, 'Allergic to', 'Shellfish');
  await continueToSteps(page, 4, 5);
  await getButton(page, 'Add a medicine').click();
  await fillField(page, 'Medicine', 'Metfor');
  await getButton(page, 'Add a file').click();
  await getButton(page, 'Choose a document').waitFor();

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Medicine' })).toHaveValue('Metfor');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Shellfish')).toBeVisible();
});

/** Fills the wizard for Hania Riaz and saves. The server stores her, and its reply is lost. */
async function saveWithLostReply(page, api) {
  await openScreen(page, 'PatientWizard');
  await fillDemographics(page, { name: 'Hania Riaz', dob: '2020-03-01' });
  await continueToSteps(page, 2, 3, 4, 5);
  await page.route(`${api.url}/patients`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Save profile').click();
  await getText(page, /^This needs a connection/)
    .first()
    .waitFor();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

async function restartInWizard(page) {
  await page.reload();
  await openScreen(page, 'PatientWizard');
}

test("a retry after a lost reply and a restart adds the doctor's patient once", async ({
  api,
  openApp,
}) => {
  const doctor = await createDoctor(api);
  const page = await openApp(doctor);
  await saveWithLostReply(page, api);

  await restartInWizard(page);
  await getButton(page, 'Save profile').click();

  await getText(page, 'Profile saved').waitFor();
  const { items } = await doctor.post('/patient-searches', {});
  expect(items.map(({ name }) => name)).toEqual(['Hania Riaz']);
});

for (const [choice, expectedPatientCount] of [
  ['Finish without these changes', 2],
  ['Save as a different person', 3],
]) {
  test(`a draft edited after a lost reply closes with "${choice}"`, async ({ api, openApp }) => {
    const account = await api.createPatient();
    const page = await openApp(account);
    await saveWithLostReply(page, api);
    await restartInWizard(page);
    await getButton(page, 'Add a medicine').click();
    await fillField(page, 'Medicine', 'Zinc');
    await getButton(page, 'Save profile').click();

    await getButton(page, choice).click();

    await expect(getText(page, 'Step 5 of 5')).toBeHidden();
    expect((await account.get('/patients')).items).toHaveLength(expectedPatientCount);
  });
}

async function openWizardWithAllergies({ api, openApp }, substances) {
  const account = await api.signUp('patient', 'Amna Riaz');
  const page = await openApp(account);
  await fillDemographics(page);
  await continueToSteps(page, 2, 3);
  for (const substance of substances) {
    await fillField(page, 'Allergic to', substance);
    await getButton(page, 'Add allergy').click();
    await getText(page, substance).waitFor();
  }

  async function saveAndListSubstances() {
    await continueToSteps(page, 4, 5);
    await getButton(page, 'Save profile').click();
    await page.getByRole('tab', { name: 'Health' }).waitFor();
    const { patientId } = await account.get('/me');
    const { items } = await account.get(`/patients/${patientId}/allergies`);
    return items.map(({ substance }) => substance);
  }
  return { page, saveAndListSubstances };
}

test('saves the edited version of an entry', async ({ api, openApp }) => {
  const { page, saveAndListSubstances } = await openWizardWithAllergies({ api, openApp }, [
    'Shelfish',
  ]);

  await getButton(page, /^Shelfish/).click();
  await getButton(page, 'Save changes').waitFor();
  await fillField(page, 'Allergic to', 'Shellfish');

  expect(await saveAndListSubstances()).toEqual(['Shellfish']);
});

test('does not save a removed entry', async ({ api, openApp }) => {
  const { page, saveAndListSubstances } = await openWizardWithAllergies({ api, openApp }, [
    'Shellfish',
    'Latex',
  ]);

  await getButton(page, /^Latex/).click();
  await getButton(page, 'Remove').click();

  expect(await saveAndListSubstances()).toEqual(['Shellfish']);
});

test('the stored draft is encrypted', async ({ api, openApp }) => {
  const { page } = await openWizardWithAllergies({ api, openApp }, ['Shellfish']);

  const storedJson = await page.evaluate(() => JSON.stringify(localStorage));

  expect(storedJson).toContain('wizardDraft');
  expect(storedJson).not.toContain('Shellfish');
});

test('"Start over" clears the draft from the step that it reopens on', async ({ api, openApp }) => {
  const { page } = await openWizardWithAllergies({ api, openApp }, ['Shellfish']);
  await page.reload();

  await getButton(page, 'Start over').click();
  await getButton(getSheet(page, 'Start over?'), 'Start over').click();

  await expect(page.getByRole('radio', { name: 'Female' })).not.toBeChecked();
});

test('"Save now" on the first step creates the patient', async ({ api, openApp }) => {
  const page = await openApp(await createDoctor(api));
  await openScreen(page, 'PatientWizard');
  await fillDemographics(page, { name: 'Hania Riaz' });

  await getButton(page, 'Save now').click();

  await expect(page.getByRole('heading', { name: 'Hania Riaz' })).toBeVisible();
});

async function openDuplicateWarning({ api, openApp }, buttonName = 'Continue') {
  const page = await openApp((await createUnclaimedPatient(api)).doctor);
  await openTab(page, 'Patients');
  await getButton(page, 'New patient').click();
  await fillDemographics(page, { name: 'akbar  ALI', dob: '1958-02-03', sex: 'Male' });
  await getButton(page, buttonName).click();
  return page;
}

test('a doctor can create a patient despite the duplicate warning', async ({ api, openApp }) => {
  const page = await openDuplicateWarning({ api, openApp });

  await getButton(page, 'No, this is someone else').click();
  await getText(page, 'Step 2 of 5').waitFor();
  await continueToSteps(page, 3, 4, 5);
  await getButton(page, 'Save profile').click();

  await expect(getButton(page, 'Claim code')).toBeVisible();
});

test('"Save now" saves once the doctor rejects the duplicate warning', async ({ api, openApp }) => {
  const page = await openDuplicateWarning({ api, openApp }, 'Save now');

  await getButton(page, 'No, this is someone else').click();

  await expect(getText(page, 'Profile saved')).toBeVisible();
});

test("opening a duplicate's record discards the draft", async ({ api, openApp }) => {
  const page = await openDuplicateWarning({ api, openApp });

  await getButton(page, 'Open their record').click();
  await getButton(page, 'Claim code').waitFor();
  await openScreen(page, 'PatientWizard');

  await expect(page.getByRole('textbox', { name: 'Full name' })).toBeEmpty();
});

test("a new account uses a doctor's code in place of the wizard", async ({ api, openApp }) => {
  const { code } = await createUnclaimedPatient(api);
  const page = await openApp(await api.signUp('patient', 'Akbar Ali'));

  await enterClaimCode(page, code.toLowerCase(), '1958-02-03');
  await getButton(page, 'Link record').click();

  await openTab(page, 'Health');
  await chooseRadio(page, 'Allergies');
  await expect(getText(page, 'Aspirin')).toBeVisible();
});
