const { getDateAhead } = require('../../dev/testData/appointments');
const { createLongNamedPrescription } = require('../../dev/testData/longNamedPrescription');
const {
  buildItem,
  createPrescribedPatient,
  createRenewal,
} = require('../../dev/testData/prescriptions');
const { fillField, getButton, getText, openScreen, pickDateTime } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test("patient's list and detail", async ({ api, openApp }) => {
  const page = await openApp((await createLongNamedPrescription(api)).patient);
  await openScreen(page, 'Prescriptions');
  await captureScreen(page, 'prescriptions-list');
  await page.getByRole('button', { name: /Active/ }).click();
  await captureScreen(page, 'prescriptions-detail');
});

test('empty list', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'Prescriptions');
  await captureScreen(page, 'prescriptions-empty');
});

test('editor', async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedPrescription(api);
  const page = await openApp(doctor);
  await openScreen(page, 'PrescriptionEditor', { patientId: patient.user.patientId });
  await getButton(page, 'Repeat last').waitFor();
  await captureScreen(page, 'prescriptions-editor-empty');
  await fillField(page, 'Medicine', 'clari');
  await page.getByRole('button', { name: /^Klaricid/ }).waitFor();
  await captureScreen(page, 'prescriptions-editor-suggestions');
  await page.getByRole('button', { name: /^Klaricid/ }).click();
  await fillField(page, 'Dose', '500 mg');
  await page.getByRole('radio', { name: 'BD' }).click();
  await getText(page, 'Major interaction with simvastatin').waitFor();
  await captureScreen(page, 'prescriptions-editor');
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'prescriptions-editor-end');
  await getButton(page, 'Review and issue').click();
  await captureScreen(page, 'prescriptions-review');
});

test('repeated prescription', async ({ api, openApp }) => {
  const { doctor, appointment } = await createLongNamedPrescription(api);
  const page = await openApp(doctor);
  await openScreen(page, 'AppointmentDetail', { appointmentId: appointment.id });
  const repeatButton = page.getByRole('button', { name: /^Repeat last/ });
  await repeatButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'prescriptions-appointment-section');
  await repeatButton.click();
  await captureScreen(page, 'prescriptions-editor-repeat');
  await page.getByRole('button', { name: /^Simvastatin/ }).click();
  await getButton(page, 'Remove this medicine').click();
  await captureScreen(page, 'prescriptions-editor-remove');
});

test('changes after a lost reply', async ({ api, openApp }) => {
  const items = ['Hydrochlorothiazide', 'Phenoxymethylpenicillin'].map((drug) =>
    buildItem({ drug }),
  );
  const { doctor, prescription } = await createPrescribedPatient(api, { items });
  const page = await openApp(doctor);
  await page.route('**/prescriptions', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await openScreen(page, 'PrescriptionEditor', {
    patientId: prescription.patientId,
    shouldRepeatLast: true,
  });
  await getButton(page, 'Review and issue').click();
  await getButton(page, 'Issue prescription').click();
  await getText(page, /^This needs a connection/).waitFor();
  await getButton(page, 'Close').click();
  await fillField(page, 'Notes', 'Review in a month.');
  await getButton(page, 'Review and issue').click();
  await getButton(page, 'Issue prescription').click();
  await getButton(page, 'Save changes').waitFor();
  await captureScreen(page, 'prescriptions-review-lost-reply');
});

test("doctor's detail", async ({ api, openApp }) => {
  const { doctor, prescription } = await createLongNamedPrescription(api);
  await doctor.post(`/prescriptions/${prescription.id}/discontinue`, {
    itemId: prescription.items[1].id,
  });
  const page = await openApp(doctor);
  await openScreen(page, 'PrescriptionDetail', { prescriptionId: prescription.id });
  await captureScreen(page, 'prescriptions-detail-doctor');
  await page.getByRole('button', { name: /^Discontinue Metformin/ }).click();
  await captureScreen(page, 'prescriptions-discontinue');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'prescriptions-delete');
  await getButton(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Version 1' }).click();
  await captureScreen(page, 'prescriptions-earlier-version');
});

test("a renewal's warnings", async ({ api, openApp }) => {
  const { doctor, renewal } = await createRenewal(api);
  const page = await openApp(doctor);
  await openScreen(page, 'PrescriptionDetail', { prescriptionId: renewal.id });
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'prescriptions-renewal-deletion');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Edit').click();
  await pickDateTime(page, 'Start', getDateAhead(5));
  await page.getByRole('button', { name: /^Review/ }).click();
  await captureScreen(page, 'prescriptions-renewal-gap');
});
