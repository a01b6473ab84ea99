const { getDateAhead } = require('../../dev/testData/appointments');
const { addDueMedication, addMedication } = require('../../dev/testData/medications');
const {
  buildItem,
  createBookedPatient,
  createPrescribedPatient,
} = require('../../dev/testData/prescriptions');
const {
  fillField,
  getButton,
  getText,
  openScreen,
  openTab,
  pickDateTime,
  selectOption,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');

async function openMedicationsTab(page) {
  await openTab(page, 'Health');
  await page.getByRole('radio', { name: 'Medicines' }).click();
}

function listPendingDoseInstants(page) {
  return page.evaluate(() =>
    [...globalThis.nabzPendingNotifications.values()]
      .filter(({ data }) => data.routeName === 'TodaysDoses')
      .map(({ fireAt }) => fireAt),
  );
}

test('acceptance check 5: a medication that stopped yesterday has a stopped badge', async ({
  api,
  openApp,
}) => {
  const patient = await api.createPatient();
  await addMedication(patient, { startDate: getDateAhead(-7), stopDate: getDateAhead(-1) });
  const page = await openApp(patient);

  await openMedicationsTab(page);

  await expect(getText(page.getByRole('button', { name: /Metformin/ }), 'Stopped')).toBeVisible();
});

test('a patient adds, edits and deletes a medication', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openMedicationsTab(page);

  await openScreen(page, 'MedicationEditor', { patientId: patient.user.patientId });
  await fillField(page, 'Medicine', 'Amlodipine');
  await fillField(page, 'Dose', '5.0 mg');
  await page.getByRole('radio', { name: 'Twice a day' }).click();
  await fillField(page, 'Night', '.5');
  await getButton(page, 'Save medicine').click();
  await getText(page, '1 tablet in the morning and 0.5 tablet at night, daily.').click();

  await getButton(page, 'Edit medicine').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await selectOption(page, 'Repeats', 'Every few hours');
  await fillField(page, 'Every how many hours', '۸');
  await getButton(page, 'Save medicine').click();
  await expect(getText(page, '0.5 tablet every 8 hours.')).toBeVisible();
  await expect(getText(page, 'Amlodipine 5 mg')).toBeVisible();

  await getButton(page, 'Delete medicine').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No medicines yet')).toBeVisible();
});

test('moving and stopping a prescribed medication update its reminders', async ({
  api,
  openApp,
}) => {
  const date = getDateAhead(2);
  const schedule = { type: 'daily', amounts: { noon: 1 } };
  const { patient } = await createPrescribedPatient(api, {
    items: [buildItem({ startDate: date, stopDate: date, schedule })],
  });
  const page = await openApp(patient);
  await openMedicationsTab(page);
  await page.getByRole('button', { name: /Metformin/ }).click();

  await pickDateTime(page, 'Noon', '15:30');
  await expect.poll(() => listPendingDoseInstants(page)).toEqual([`${date}T10:30:00Z`]);

  await getButton(page, "I've stopped taking this").click();
  await getButton(page, 'Mark as stopped').click();
  await expect.poll(() => listPendingDoseInstants(page)).toEqual([]);
});

test('the doctor sees a dose that the patient skipped', async ({ api, openApp }) => {
  const { patient, doctor } = await createBookedPatient(api);
  await addDueMedication(patient);
  const [patientPage, doctorPage] = await Promise.all([openApp(patient), openApp(doctor)]);
  await openScreen(doctorPage, 'DoseHistory', { patientId: patient.user.patientId });
  await openScreen(patientPage, 'TodaysDoses');

  await getButton(patientPage, 'Dose record').waitFor();
  await patientPage.getByRole('button', { name: /^Metformin/ }).click();
  await getButton(patientPage, 'Skip this dose').click();

  await expect(getText(doctorPage, '0 of 1 taken · 1 skipped')).toBeVisible();
});
