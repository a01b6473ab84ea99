const { createTreatedPatient, createUnclaimedPatient } = require('../../dev/testData/patients');
const { createDoctor } = require('../../dev/testData/professionals');
const { fillField, getButton, getText, openScreen, openTab } = require('../support/actions');
const { attachFile } = require('../support/files');
const { test } = require('../support/fixtures');
const {
  chooseRadio,
  continueToSteps,
  enterClaimCode,
  fillDemographics,
} = require('../support/patients');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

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

test('family', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'Family');
  await captureScreen(page, 'patients-family');
  await getButton(page, /^Zoya Tariq/).click();
  await captureScreen(page, 'patients-editor');
  await getButton(page, 'Back').click();
  await captureQueryStates(page, 'patients-family');
});

test('claiming a record', async ({ api, openApp }) => {
  const { code } = await createUnclaimedPatient(api, {
    name: 'Amna Riaz',
    dob: '1990-04-12',
    sex: 'female',
  });
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'Family');
  await enterClaimCode(page, 'AAAAA-AAAAA', '1990-04-12');
  await captureScreen(page, 'patients-claim');
  await fillField(page, 'Code', code);
  await getButton(page, 'Find record').click();
  await getButton(page, 'Link record').waitFor();
  await captureScreen(page, 'patients-claim-destination');
});

test("a doctor's own patient", async ({ api, openApp }) => {
  const { doctor } = await createUnclaimedPatient(api);
  const page = await openApp(doctor);
  await openScreen(page, 'PatientWizard');
  await fillDemographics(page, { name: 'Akbar Ali', dob: '1958-02-03', sex: 'Male' });
  await getButton(page, 'Continue').click();
  await getButton(page, 'Open their record').waitFor();
  await captureScreen(page, 'wizard-duplicate');
  await getButton(page, 'Open their record').click();
  await getButton(page, 'Claim code').waitFor();
  await captureScreen(page, 'patient-profile-empty');
  await getButton(page, 'Claim code').click();
  await getButton(page, 'Create code').click();
  await getButton(page, 'Share code').waitFor();
  await captureScreen(page, 'patients-claim-code');
});

test('patient list', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openTab(page, 'Patients');
  await captureScreen(page, 'patient-list');
  await captureQueryStates(page, 'patient-list');

  const emptyPage = await openApp(await createDoctor(api));
  await openTab(emptyPage, 'Patients');
  await captureScreen(emptyPage, 'patient-list-empty');
});

test('patient profile', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openTab(page, 'Patients');
  await fillField(page, 'Search by name', 'Abdul');
  await getButton(page, /^Abdul Ghani/).click();
  await captureScreen(page, 'patient-profile-limited');
  await getButton(page, 'Back').click();
  await fillField(page, 'Search by name', 'Sana');
  await getButton(page, /^Sana Tariq/).click();
  await captureScreen(page, 'patient-profile');
  await getText(page, 'Timeline').hover();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'patient-profile-timeline');
  await captureQueryStates(page, 'patient-profile');
});

test("a doctor's note and lab order", async ({ api, openApp }) => {
  const { doctor, patientId } = await createTreatedPatient(api);
  const page = await openApp(doctor);
  await openScreen(page, 'PatientProfile', { patientId });
  await getButton(page, 'Order lab').click();
  await captureScreen(page, 'labs-order-editor');
  await getButton(page, 'Back').click();
  await getButton(page, 'Visit note').click();
  await fillField(page, 'Complaint', 'Headache every morning for a week');
  await chooseRadio(page, '2 weeks');
  await captureScreen(page, 'visit-note-editor');
});

test('lab list', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'LabOrders');
  await captureScreen(page, 'labs-list');
  await getButton(page, 'Sana Tariq, switch profile').click();
  await captureScreen(page, 'patients-switcher');
  await chooseRadio(page, /^Zoya Tariq/);
  await captureScreen(page, 'labs-list-empty');
  await captureQueryStates(page, 'labs-list');
});

test('lab detail and result', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'LabOrders');
  await getButton(page, /^Lipid profile/).click();
  await captureScreen(page, 'labs-detail');
  await getButton(page, 'Edit result').click();
  await captureScreen(page, 'labs-result-editor');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^HbA1c/).click();
  await captureScreen(page, 'labs-detail-ordered');
  await captureQueryStates(page, 'labs-detail');
});

test('access log', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('patient'));
  await openScreen(page, 'RecordAccessLog');
  await captureScreen(page, 'access-log');
  await captureQueryStates(page, 'access-log');

  const emptyPage = await openApp(await api.createPatient());
  await openScreen(emptyPage, 'RecordAccessLog');
  await captureScreen(emptyPage, 'access-log-empty');
});
