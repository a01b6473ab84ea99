const { createLongNamedRecord, LONG_NAMES } = require('../../dev/testData/longNamedRecord');
const { createTreatedPatient } = require('../../dev/testData/patients');
const { createDoctor } = require('../../dev/testData/professionals');
const { fillField, getButton, getText, openScreen, openTab } = require('../support/actions');
const { test } = require('../support/fixtures');
const { openHistorySection } = require('../support/medicalHistory');
const { captureScreen } = require('../support/screenshots');

test('patient list and profile', async ({ api, openApp }) => {
  const { doctor } = await createLongNamedRecord(api);
  await doctor.post('/patients', { name: 'Akbar Ali', dob: '1958-02-03', sex: 'male' });
  const page = await openApp(doctor);
  await openTab(page, 'Patients');
  await captureScreen(page, 'patient-list');
  await getButton(page, /^Syeda/).click();
  await captureScreen(page, 'patient-profile');
  await getText(page, 'Timeline').hover();
  await page.mouse.wheel(0, 700);
  await captureScreen(page, 'patient-profile-timeline');
});

test('an empty patient list', async ({ api, openApp }) => {
  const page = await openApp(await createDoctor(api));
  await openTab(page, 'Patients');
  await captureScreen(page, 'patient-list-empty');
});

test('the profile of a former patient', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openTab(page, 'Patients');
  await fillField(page, 'Search by name', 'Abdul');
  await getButton(page, /^Abdul Ghani/).click();
  await captureScreen(page, 'patient-profile-limited');
});

test('a blank note and lab order', async ({ api, openApp }) => {
  const { doctor, patientId } = await createTreatedPatient(api, { name: LONG_NAMES.patient });
  const page = await openApp(doctor);
  await openScreen(page, 'PatientProfile', { patientId });
  await getButton(page, 'Order lab').click();
  await captureScreen(page, 'labs-order-editor');
  await getButton(page, 'Back').click();
  await getButton(page, 'Visit note').click();
  await captureScreen(page, 'visit-note-editor-empty');
});

test('a visit note', async ({ api, openApp }) => {
  const { patient, doctor, appointmentId } = await createLongNamedRecord(api);
  const doctorPage = await openApp(doctor);
  await openScreen(doctorPage, 'VisitNoteEditor', { appointmentId });
  await captureScreen(doctorPage, 'visit-note-editor');

  const patientPage = await openApp(patient);
  await openScreen(patientPage, 'AppointmentDetail', { appointmentId });
  await getText(patientPage, /Follow-up date/).scrollIntoViewIfNeeded();
  await captureScreen(patientPage, 'visit-note-summary');
});

test('lab tests', async ({ api, openApp }) => {
  const page = await openApp((await createLongNamedRecord(api)).patient);
  await openHistorySection(page, 'Labs');
  await captureScreen(page, 'labs-list');
  await getButton(page, /^Serum ferritin/).click();
  await captureScreen(page, 'labs-detail-ordered');
  await getButton(page, 'Back').click();
  await getButton(page, /^Complete blood count/).click();
  await captureScreen(page, 'labs-detail');
  await getButton(page, 'Edit result').click();
  await captureScreen(page, 'labs-result-editor');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete lab test').click();
  await captureScreen(page, 'labs-delete');
});

test('no lab tests', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'LabOrders');
  await captureScreen(page, 'labs-list-empty');
  await getButton(page, 'Add result').first().click();
  await captureScreen(page, 'labs-result-editor-empty');
});

test('access log', async ({ api, openApp }) => {
  const { patient, doctor, patientId } = await createLongNamedRecord(api);
  await doctor.get(`/patients/${patientId}/timeline`);
  const page = await openApp(patient);
  await openScreen(page, 'RecordAccessLog');
  await captureScreen(page, 'access-log');
});

test('an empty access log', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'RecordAccessLog');
  await captureScreen(page, 'access-log-empty');
});

test('a negative lab result', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'LabOrders');
  await getButton(page, 'Add result').first().click();
  await fillField(page, 'Result', '-3.1');
  await fillField(page, 'Normal from', '-2');
  await fillField(page, 'Normal up to', '2');
  await getButton(page, 'Add a value').scrollIntoViewIfNeeded();
  await captureScreen(page, 'labs-result-editor-negative');
});
