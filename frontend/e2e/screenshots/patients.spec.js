const { createLongNamedRecord, LONG_NAMES } = require('../../dev/testData/longNamedRecord');
const { createUnclaimedPatient } = require('../../dev/testData/patients');
const { fillField, getButton, openScreen } = require('../support/actions');
const { test } = require('../support/fixtures');
const { enterClaimCode } = require('../support/patients');
const { captureScreen } = require('../support/screenshots');

test('family', async ({ api, openApp }) => {
  const page = await openApp((await createLongNamedRecord(api)).patient);
  await getButton(page, /switch profile$/).click();
  await captureScreen(page, 'patients-switcher');
  await getButton(page, 'Close').click();
  await openScreen(page, 'Family');
  await captureScreen(page, 'patients-family');
  await getButton(page, /^Syed Muhammad/).click();
  await captureScreen(page, 'patients-editor');
  await getButton(page, 'Delete profile').click();
  await captureScreen(page, 'patients-delete');
});

test('claiming a record', async ({ api, openApp }) => {
  const demographics = { name: LONG_NAMES.patient, dob: '1990-04-12', sex: 'female' };
  const { code } = await createUnclaimedPatient(api, demographics);
  const page = await openApp(await api.createPatient(demographics));
  await openScreen(page, 'Family');
  await enterClaimCode(page, 'AAAAA-AAAAA', '1990-04-12');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'patients-claim');
  await fillField(page, 'Code', code);
  await getButton(page, 'Find record').click();
  await getButton(page, 'Link record').waitFor();
  await captureScreen(page, 'patients-claim-destination');
});

test("a doctor's own patient", async ({ api, openApp }) => {
  const { doctor, patientId } = await createUnclaimedPatient(api, { name: LONG_NAMES.child });
  const page = await openApp(doctor);
  await openScreen(page, 'PatientProfile', { patientId });
  await getButton(page, 'Claim code').waitFor();
  await captureScreen(page, 'patient-profile-empty');
  await getButton(page, 'Claim code').click();
  await getButton(page, 'Create code').click();
  await getButton(page, 'Share code').waitFor();
  await captureScreen(page, 'patients-claim-code');
});
