const { getDateAhead } = require('../../dev/testData/appointments');
const {
  buildItem,
  createBookedPatient,
  createPrescribedPatient,
  createRenewal,
} = require('../../dev/testData/prescriptions');
const {
  fillField,
  getButton,
  getSheet,
  getText,
  openScreen,
  pickDateTime,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');

async function openDetail(openApp, account, prescription) {
  const page = await openApp(account);
  await openScreen(page, 'PrescriptionDetail', { prescriptionId: prescription.id });
  return page;
}

async function fillCourse(page, dose) {
  await fillField(page, 'Dose', dose);
  await page.getByRole('radio', { name: 'BD' }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
}

async function listPrescriptions(patient) {
  return (await patient.get(`/patients/${patient.user.patientId}/prescriptions`)).items;
}

test('issues a suggested brand despite an allergy only with a reason', async ({ api, openApp }) => {
  const allergies = [{ substance: 'Penicillin', reaction: 'Rash', severity: 'mild' }];
  const { patient, doctor } = await createBookedPatient(api, { allergies });
  const page = await openApp(doctor);
  await openScreen(page, 'PrescriptionEditor', { patientId: patient.user.patientId });

  await fillField(page, 'Medicine', 'augm');
  await page.getByRole('button', { name: /^Augmentin/ }).click();
  await expect(getText(page, 'Allergic to Penicillin')).toBeVisible();
  await fillCourse(page, '625 mg');
  await getButton(page, 'Review and issue').click();
  await getButton(page, 'Issue prescription').click();
  await expect(getText(page, 'Give a reason for prescribing despite a major alert')).toBeVisible();
  await getButton(page, 'Tolerated before').click();
  await getButton(page, 'Issue prescription').click();

  await expect(getText(page, 'Prescribed despite an alert')).toBeVisible();
  expect(await listPrescriptions(patient)).toMatchObject([
    { items: [{ drug: 'Augmentin', dose: '625 mg', quantity: 14 }] },
  ]);
});

test('keeps the other items when one is removed', async ({ api, openApp }) => {
  const items = [buildItem(), buildItem({ drug: 'Concor', dose: '5 mg' })];
  const { patient, doctor, prescription } = await createPrescribedPatient(api, { items });
  const page = await openDetail(openApp, doctor, prescription);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Add medicine').click();
  await fillField(page, 'Medicine', 'Joshanda');
  await fillCourse(page, '.5 sachet');
  await page.getByRole('button', { name: /^Metformin/ }).click();
  await getButton(page, 'Remove this medicine').click();
  await getButton(page, 'Remove medicine').click();
  await getButton(page, 'Hide details').waitFor({ state: 'detached' });
  await getButton(page, 'Review changes').click();
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, 'Print')).toBeVisible();
  expect((await listPrescriptions(patient))[0].items).toMatchObject([
    { id: prescription.items[1].id, drug: 'Concor' },
    { drug: 'Joshanda', dose: '0.5 sachet' },
  ]);
});

test('repeats the last prescription in three taps from a visit', async ({ api, openApp }) => {
  const { patient, doctor, appointment } = await createPrescribedPatient(api);
  const page = await openApp(doctor);
  await openScreen(page, 'AppointmentDetail', { appointmentId: appointment.id });

  await page.getByRole('button', { name: /^Repeat last/ }).click();
  await getButton(page, 'Review and issue').click();
  await getButton(page, 'Issue prescription').click();

  await expect(getButton(page, 'Print')).toBeVisible();
  expect(await listPrescriptions(patient)).toMatchObject([
    { appointmentId: appointment.id, items: [{ drug: 'Metformin', status: 'scheduled' }] },
    { appointmentId: null },
  ]);
});

test('repeating an open-ended item ends the earlier one', async ({ api, openApp }) => {
  const items = [buildItem({ startDate: getDateAhead(-30), stopDate: null, quantity: 60 })];
  const { patient, doctor, appointment } = await createPrescribedPatient(api, { items });
  const page = await openApp(doctor);
  await openScreen(page, 'AppointmentDetail', { appointmentId: appointment.id });

  await page.getByRole('button', { name: /^Repeat last/ }).click();
  await getButton(page, 'Review and issue').click();
  await expect(getText(page, 'The earlier Metformin 500 mg ends when this starts.')).toBeVisible();
  await getButton(page, 'Issue prescription').click();

  await expect(getButton(page, 'Print')).toBeVisible();
  expect(await listPrescriptions(patient)).toMatchObject([
    { items: [{ stopDate: null }] },
    { items: [{ stopDate: expect.any(String) }] },
  ]);
});

test('warns of the gap when a renewal starts later', async ({ api, openApp }) => {
  const { doctor, renewal } = await createRenewal(api);
  const page = await openDetail(openApp, doctor, renewal);
  await getButton(page, 'Edit').click();

  await pickDateTime(page, 'Start', getDateAhead(5));

  await expect(getText(page, /The patient has no doses from/)).toBeVisible();
});

test('warns that deleting a renewal does not restart the earlier item', async ({
  api,
  openApp,
}) => {
  const { doctor, renewal } = await createRenewal(api);
  const page = await openDetail(openApp, doctor, renewal);

  await getButton(page, 'Delete').click();

  await expect(getText(page, /The earlier course won't restart/)).toBeVisible();
});

test('a preset fills the schedule with a dose typed in millilitres', async ({ api, openApp }) => {
  const { patient, doctor } = await createBookedPatient(api);
  const page = await openApp(doctor);
  await openScreen(page, 'PrescriptionEditor', { patientId: patient.user.patientId });

  await fillField(page, 'Medicine', 'Syp. Calpol');
  await fillCourse(page, '5 ml');
  await getButton(page, 'Review and issue').click();

  await expect(getText(page, '5 ml morning and night, daily.')).toBeVisible();
});

test('offers the latest version after an edit conflicts', async ({ api, openApp }) => {
  const { doctor, prescription } = await createPrescribedPatient(api);
  const page = await openDetail(openApp, doctor, prescription);
  await getButton(page, 'Edit').click();
  await fillField(page, 'Dose', '850 mg');
  await doctor.patch(`/prescriptions/${prescription.id}`, {
    version: 1,
    items: [buildItem({ dose: '1 g' })],
  });

  await getButton(page, 'Review changes').click();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Discard my edits and load the latest').click();

  await expect(page.getByRole('button', { name: /^Metformin 1 g/ })).toBeVisible();
});

test("a discontinued item stops on the patient's open screen", async ({ api, openApp }) => {
  const { patient, doctor, prescription } = await createPrescribedPatient(api);
  const patientPage = await openDetail(openApp, patient, prescription);
  const page = await openDetail(openApp, doctor, prescription);

  await getButton(page, 'Discontinue Metformin 500 mg').click();
  await getButton(getSheet(page, 'Discontinue Metformin 500 mg?'), 'Discontinue').click();

  await expect(getText(patientPage, 'Stopped')).toBeVisible();
});

test('deletes a prescription after confirmation', async ({ api, openApp }) => {
  const { patient, doctor, prescription } = await createPrescribedPatient(api);
  const page = await openDetail(openApp, doctor, prescription);

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete prescription').click();

  await expect(getText(page, 'Prescription deleted')).toBeVisible();
  expect(await listPrescriptions(patient)).toEqual([]);
});
