const { createDoctor } = require('../../dev/testData/professionals');
const {
  chooseRadio,
  fillField,
  getButton,
  getSheet,
  getText,
  openScreen,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { openHistorySection } = require('../support/medicalHistory');

const getInstantHoursAgo = (hourCount) =>
  new Date(Date.now() - hourCount * 3_600_000).toISOString();

test('a dangerous reading is saved with advice to seek care', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openHistorySection(page, 'Vitals');

  await getButton(page, 'Add a reading').click();
  await fillField(page, 'Upper (systolic)', '۷۰');
  await fillField(page, 'Lower (diastolic)', '40');
  await getButton(page, 'Save').click();

  await expect(getSheet(page, 'Add a reading')).toBeHidden();
  await expect(getText(page, '70/40 mmHg')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Get medical care now.');
});

test('a reading reopened and saved is unchanged', async ({ api, openApp }) => {
  const vital = { type: 'height', value: 163, unit: 'cm' };
  const patient = await api.createPatient({
    vitals: [{ ...vital, takenAt: getInstantHoursAgo(1) }],
  });
  const page = await openApp(patient);
  await openScreen(page, 'VitalDetail', { patientId: patient.user.patientId, type: 'height' });

  await page.getByRole('button', { name: '163 cm' }).click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Reading saved')).toBeVisible();
  expect(await patient.get(`/patients/${patient.user.patientId}/vitals`)).toMatchObject({
    items: [vital],
  });
});

test('glucose readings in two units share one chart', async ({ api, openApp }) => {
  const vitals = [
    { type: 'glucose', value: 5.5, unit: 'mmol/L', takenAt: getInstantHoursAgo(30) },
    { type: 'glucose', value: 126, unit: 'mg/dL', takenAt: getInstantHoursAgo(1) },
  ];
  const page = await openApp(await api.createPatient({ vitals }));

  await openHistorySection(page, 'Vitals');

  await expect(
    page.getByRole('img', { name: 'Lowest 99 mg/dL, highest 126 mg/dL.' }),
  ).toBeVisible();
});

test('deleting the only allergy does not restore "no known allergies"', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createPatient());
  await openHistorySection(page, 'Allergies');
  await getButton(page, 'No known allergies').click();
  await page.getByRole('heading', { name: 'No known allergies' }).waitFor();

  await getButton(page, 'Add an allergy').click();
  await getButton(page, 'Penicillin').click();
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Penicillin Moderate' }).click();
  await getButton(page, 'Delete').click();
  await getButton(getSheet(page, 'Delete this allergy?'), 'Delete').click();

  await expect(getText(page, 'Allergies not recorded')).toBeVisible();
});

test('closing an editor during a save that fails keeps the typed text', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createPatient());
  await openHistorySection(page, 'Allergies');
  await getButton(page, 'Add an allergy').click();
  await fillField(page, 'Allergic to', 'Latex');
  await page.route(
    '**/allergies',
    async (route) => {
      await getButton(page, 'Close').click();
      await route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } });
    },
    { times: 1 },
  );
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Latex Moderate')).toBeVisible();
});

test("a doctor adds to their patient's family history", async ({ api, openApp }) => {
  const doctor = await createDoctor(api);
  const patient = await doctor.post('/patients', {
    name: 'Asif Ali',
    dob: '1970-01-01',
    sex: 'male',
  });
  const page = await openApp(doctor);
  await openScreen(page, 'PatientHistory', { patientId: patient.id, section: 'familyHistory' });

  await getButton(page, 'Add family history').click();
  await chooseRadio(page, 'Father');
  await fillField(page, 'Condition', ' Glaucoma ');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Glaucoma Father')).toBeVisible();
});
