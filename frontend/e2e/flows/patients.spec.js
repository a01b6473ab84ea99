const { createTreatedPatient, createUnclaimedPatient } = require('../../dev/testData/patients');
const { fillField, getButton, getText, openScreen, openTab } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { chooseRadio, enterClaimCode } = require('../support/patients');

test('a birth date does not move when it is saved three times in Toronto', async ({
  api,
  openApp,
}) => {
  const account = await api.createPatient({ dob: '1990-03-01' });
  const page = await openApp(account, { timezoneId: 'America/Toronto' });
  await openScreen(page, 'Family');

  for (const bloodGroup of ['A+', 'B+', 'O+']) {
    await getButton(page, /^Amna Riaz/).click();
    await getButton(page, 'Date of birth, 1 Mar 1990').waitFor();
    await chooseRadio(page, bloodGroup);
    await getButton(page, 'Save').click();
    await page.getByRole('button', { name: `Female · ${bloodGroup}` }).waitFor();
  }

  expect((await account.get(`/patients/${account.user.patientId}`)).dob).toBe('1990-03-01');
});

test("merges a doctor's record into an existing profile", async ({ api, openApp }) => {
  const { code } = await createUnclaimedPatient(api, { name: 'Amna R', dob: '1990-04-12' });
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'Family');

  await enterClaimCode(page, code, '1990-04-12');
  await chooseRadio(page, /^Merge into Amna Riaz/);
  await getButton(page, 'Link record').click();

  await getButton(page, 'Add a family member').waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Health');
  await chooseRadio(page, 'Allergies');
  await expect(getText(page, 'Aspirin')).toBeVisible();
});

test("a doctor orders a test and sees the patient's out-of-range result", async ({
  api,
  openApp,
}) => {
  const { patient, doctor } = await createTreatedPatient(api);
  const doctorPage = await openApp(doctor);
  await openTab(doctorPage, 'Patients');
  await fillField(doctorPage, 'Search by name', 'riaz');
  await getButton(doctorPage, /^Amna Riaz/).click();
  await getButton(doctorPage, 'Order lab').click();
  await chooseRadio(doctorPage, 'HbA1c');
  await getButton(doctorPage, 'Order test').click();
  await getText(doctorPage, 'Ordered').waitFor();

  const patientPage = await openApp(patient);
  await openScreen(patientPage, 'LabOrders');
  await getButton(patientPage, /^HbA1c/).click();
  await getButton(patientPage, 'Add result').click();
  await fillField(patientPage, 'Result', '۷٫۸');
  await fillField(patientPage, 'Unit', '%');
  await fillField(patientPage, 'Normal up to', '5.6');
  await getButton(patientPage, 'Save result').click();

  await getButton(doctorPage, /1 out of range/).click();
  await expect(getText(doctorPage, '7.8 %')).toBeVisible();
  await expect(getText(doctorPage, 'High')).toBeVisible();
});

test('a patient deletes a result that they entered', async ({ api, openApp }) => {
  const labResults = [{ testName: 'TSH', resultValues: [{ name: 'TSH', value: '2.1' }] }];
  const page = await openApp(await api.createPatient({ labResults }));
  await openScreen(page, 'LabOrders');
  await getButton(page, /^TSH/).click();

  await getButton(page, 'Delete lab test').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No lab tests yet')).toBeVisible();
});

test("the patient reads the doctor's note as the visit summary", async ({ api, openApp }) => {
  const { patient, doctor, patientId, appointmentId } = await createTreatedPatient(api);
  const doctorPage = await openApp(doctor);
  await openScreen(doctorPage, 'PatientProfile', { patientId });

  await getButton(doctorPage, 'Visit note').click();
  await fillField(doctorPage, 'Complaint', 'Headache for a week');
  await fillField(doctorPage, 'Diagnosis', 'Migraine');
  await getButton(doctorPage, 'Save note').click();
  await getText(doctorPage, 'Note saved').waitFor();

  const patientPage = await openApp(patient);
  await openScreen(patientPage, 'AppointmentDetail', { appointmentId });
  await expect(getText(patientPage, 'Migraine')).toBeVisible();
});

test('deletes a family member that was added by mistake', async ({ api, openApp }) => {
  const account = await api.createPatient();
  await account.post('/patients', { name: 'Hania Riaz', dob: '2020-03-01', sex: 'female' });
  const page = await openApp(account);
  await openScreen(page, 'Family');
  await getButton(page, /Hania Riaz/).click();

  await getButton(page, 'Delete profile').click();
  await getButton(page, 'Delete').click();

  await getText(page, 'Profile deleted').waitFor();
  await getButton(page, /Amna Riaz/).waitFor();
  await expect(getText(page, 'Hania Riaz')).toBeHidden();
});
