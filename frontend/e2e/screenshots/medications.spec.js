const { createLongNamedPrescription } = require('../../dev/testData/longNamedPrescription');
const { addDueMedication, addMedication } = require('../../dev/testData/medications');
const { fillField, getButton, openScreen, openTab, selectOption } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('medication list and detail', async ({ api, openApp }) => {
  const { patient } = await createLongNamedPrescription(api);
  await addMedication(patient, {
    drug: 'Gaviscon',
    dose: '',
    frequency: 'For heartburn',
    schedule: null,
  });
  const page = await openApp(patient);
  await openTab(page, 'Health');
  await page.getByRole('radio', { name: 'Medicines' }).click();
  await captureScreen(page, 'medications-list');
  await page.getByRole('button', { name: /Gaviscon/ }).click();
  await getButton(page, 'Delete medicine').click();
  await captureScreen(page, 'medications-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /Metformin/ }).click();
  await captureScreen(page, 'medications-detail');
  await getButton(page, "I've stopped taking this").click();
  await captureScreen(page, 'medications-stop');
});

test('medication editor', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient, { viewport: { width: 390, height: 1200 } });
  await openScreen(page, 'MedicationEditor', { patientId: patient.user.patientId });
  await fillField(page, 'Medicine', 'Metformin');
  await fillField(page, 'Or type how often', '1+0+1');
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureScreen(page, 'medications-editor');
  await page.getByRole('radio', { name: 'Other' }).click();
  await selectOption(page, 'Repeats', 'On chosen days of the week');
  await fillField(page, 'Dose', '5 ml');
  await fillField(page, 'Night', '1,5');
  await getButton(page, 'Save medicine').click();
  await captureScreen(page, 'medications-editor-errors');
});

test('doses and reminder settings', async ({ api, openApp }) => {
  const patient = await api.signInAs('patient');
  const page = await openApp(patient);
  await openScreen(page, 'ReminderSettings');
  await captureScreen(page, 'reminders-settings');
  await openScreen(page, 'DoseHistory', { patientId: patient.user.patientId });
  await captureScreen(page, 'reminders-dose-history');
  await openScreen(page, 'TodaysDoses');
  await captureScreen(page, 'reminders-today');
});

test('no medications', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openTab(page, 'Health');
  await page.getByRole('radio', { name: 'Medicines' }).click();
  await captureScreen(page, 'medications-list-empty');
  await openScreen(page, 'TodaysDoses');
  await captureScreen(page, 'reminders-today-empty');
  await openScreen(page, 'DoseHistory', { patientId: patient.user.patientId });
  await captureScreen(page, 'reminders-dose-history-empty');
  await openScreen(page, 'ReminderSettings');
  await captureScreen(page, 'reminders-settings-empty');
});

test('a due reminder without permission', async ({ api, openApp }) => {
  const patient = await api.createPatient();
  await addDueMedication(patient, { drug: 'Metformin hydrochloride extended release' });
  await addDueMedication(patient, { drug: 'Hydrochlorothiazide', dose: '25 mg' });
  const page = await openApp(patient);
  await page.evaluate(() => localStorage.setItem('preview:notificationPermission', 'denied'));
  await page.reload();
  await getButton(page, "See what's due").waitFor();
  await captureScreen(page, 'reminders-in-app');
  await getButton(page, "See what's due").click();
  await captureScreen(page, 'reminders-today-due');
  await page
    .getByRole('button', { name: /^Metformin hydrochloride/ })
    .first()
    .click();
  await captureScreen(page, 'reminders-dose-sheet');
});
