const { createTreatedPatient } = require('../../dev/testData/patients');
const {
  chooseRadio,
  fillField,
  getButton,
  getText,
  openScreen,
  openTab,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test("the ordering doctor sees the patient's out-of-range result", async ({ api, openApp }) => {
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
