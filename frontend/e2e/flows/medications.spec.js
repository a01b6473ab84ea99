const { getDateAhead } = require('../../dev/testData/appointments');
const { addDueMedication, addMedication } = require('../../dev/testData/medications');
const { createOrder } = require('../../dev/testData/orders');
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

const DOSE_DATE = getDateAhead(2);

async function openMedicationsTab(page) {
  await openTab(page, 'Health');
  await page.getByRole('radio', { name: 'Medicines' }).click();
}

async function openMedication(openApp, patient) {
  const page = await openApp(patient);
  await openMedicationsTab(page);
  await page.getByRole('button', { name: /Metformin/ }).click();
  return page;
}

async function openPrescribedNoonDose(api, openApp) {
  const schedule = { type: 'daily', amounts: { noon: 1 } };
  const { patient } = await createPrescribedPatient(api, {
    items: [buildItem({ startDate: DOSE_DATE, stopDate: DOSE_DATE, schedule })],
  });
  const page = await openMedication(openApp, patient);
  await expect.poll(() => listPendingDoseInstants(page)).toEqual([`${DOSE_DATE}T09:00:00Z`]);
  return page;
}

function listPendingDoseInstants(page) {
  return page.evaluate(() =>
    [...globalThis.nabzPendingNotifications.values()]
      .filter(({ data }) => data.routeName === 'TodaysDoses')
      .map(({ fireAt }) => fireAt),
  );
}

/** Runs in the page. */
function countLinesOfWord(element, word) {
  const textNode = element.firstChild;
  const range = document.createRange();
  range.setStart(textNode, textNode.data.indexOf(word));
  range.setEnd(textNode, range.startOffset + word.length);
  return range.getClientRects().length;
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

test('a patient adds a medication', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await openMedicationsTab(page);
  await getText(page, 'No medicines yet').waitFor();

  await getButton(page, 'Add a medicine').click();
  await fillField(page, 'Medicine', 'Amlodipine');
  await fillField(page, 'Dose', '5.0 mg');
  await page.getByRole('radio', { name: 'Twice a day' }).click();
  await fillField(page, 'Night', '.5');
  await getButton(page, 'Save medicine').click();

  await expect(page.getByRole('button', { name: /^Amlodipine 5\smg/ })).toContainText(
    '1 tablet in the morning and 0.5 tablet at night, daily.',
  );
});

test('a patient changes a medication to an hourly schedule', async ({ api, openApp }) => {
  const page = await openMedication(
    openApp,
    await api.createPatient({ medications: [buildItem()] }),
  );

  await getButton(page, 'Edit medicine').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await selectOption(page, 'Repeats', 'Every few hours');
  await fillField(page, 'Hours from one dose to the next', '۸');
  await getButton(page, 'Save medicine').click();

  await expect(getText(page, '1 tablet every 8 hours, after food.')).toBeVisible();
});

test('a patient deletes a medication', async ({ api, openApp }) => {
  const page = await openMedication(
    openApp,
    await api.createPatient({ medications: [buildItem()] }),
  );

  await getButton(page, 'Delete medicine').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No medicines yet')).toBeVisible();
});

test('moving a reminder time moves the pending reminder', async ({ api, openApp }) => {
  const page = await openPrescribedNoonDose(api, openApp);

  await pickDateTime(page, 'Noon', '15:30');

  await expect.poll(() => listPendingDoseInstants(page)).toEqual([`${DOSE_DATE}T10:30:00Z`]);
});

test('stopping a prescribed medication cancels its reminders', async ({ api, openApp }) => {
  const page = await openPrescribedNoonDose(api, openApp);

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

for (const drug of ['Hydrochlorothiazide', 'Phenoxymethylpenicillin']) {
  test(`${drug} stays on one line at 320 wide`, async ({ api, openApp }) => {
    const { patient, prescription, order } = await createOrder(api, {
      items: [buildItem({ drug })],
    });
    await addDueMedication(patient, { drug });
    const page = await openApp(patient, { viewport: { width: 320, height: 640 } });
    const params = {
      patientId: prescription.patientId,
      prescriptionId: prescription.id,
      orderId: order.id,
    };

    for (const routeName of [
      'TodaysDoses',
      'DoseHistory',
      'Prescriptions',
      'PrescriptionDetail',
      'OrderDetail',
    ]) {
      await openScreen(page, routeName, params);
      const names = page.getByText(drug).filter({ visible: true });
      await names.first().waitFor();

      for (const name of await names.all()) {
        expect.soft(await name.evaluate(countLinesOfWord, drug), routeName).toBe(1);
      }
    }
  });
}
