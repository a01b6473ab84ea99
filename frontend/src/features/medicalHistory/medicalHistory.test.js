import { screen, userEvent } from '@testing-library/react-native';

import { LIMITS_BY_UNIT } from '@/features/vitals/vitalForm';
import { VITAL_TYPES } from '@/features/vitals/vitalTypes';
import { ROUTES } from '@/navigation/routes';
import { addDaysToDate, getToday } from '@/utils/dates';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createTreatedPatient } from '../../../dev/testData/patients';

async function chooseRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function openHistory(account, section) {
  await renderApp(account);
  await openScreen(ROUTES.TABS, { screen: ROUTES.MEDICAL_HISTORY, params: { section } });
}

test.each([
  ['vitals', '128/82 mmHg'],
  ['allergies', 'Severe · Swelling of the face'],
  ['familyHistory', 'Diabetes'],
])('the %s section shows the record', async (section, expectedText) => {
  await openHistory(await api.signInAs('patient'), section);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a reading added on the detail screen joins its list', async () => {
  const patient = await api.createPatient();
  await renderApp(patient);
  await openScreen(ROUTES.VITAL_DETAIL, { patientId: patient.user.patientId, type: 'weight' });

  await pressButton('Add a reading');
  await fillField('Reading', '۷۲٫۵');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: '72.5 kg' })).toBeOnTheScreen();
});

test('a typed reading stays when its type is changed', async () => {
  const patient = await api.createPatient();
  await renderApp(patient);
  await openScreen(ROUTES.VITAL_DETAIL, { patientId: patient.user.patientId, type: 'weight' });
  await pressButton('Add a reading');
  await fillField('Reading', '72');

  await chooseRadio('Heart rate');

  expect(screen.getByLabelText('Reading')).toHaveDisplayValue('72');
});

test("a doctor can open their own allergy entry for editing, but not the patient's", async () => {
  const buildAllergy = (substance) => ({ substance, reaction: '', severity: 'mild' });
  const { doctor, patientId } = await createTreatedPatient(api, {
    allergies: [buildAllergy('Latex')],
  });
  await doctor.post(`/patients/${patientId}/allergies`, buildAllergy('Iodine'));
  await renderApp(doctor);

  await openScreen(ROUTES.PATIENT_HISTORY, { patientId, section: 'allergies' });

  await screen.findByText('Latex');
  expect(screen.getByRole('button', { name: /^Iodine/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Latex/ })).not.toBeOnTheScreen();
});

test('the server accepts the lowest and highest value that the form accepts', async () => {
  const takenAt = '2026-01-01T00:00:00Z';
  const vitals = Object.entries(VITAL_TYPES).flatMap(([type, { units }]) =>
    units.flatMap((unit) =>
      (LIMITS_BY_UNIT[unit] ?? []).map((value) => ({
        type,
        unit,
        value,
        takenAt,
        diastolic: type === 'bp' ? 20 : null,
      })),
    ),
  );

  const patient = await api.createPatient({ vitals });

  expect((await patient.get(`/patients/${patient.user.patientId}/vitals`)).items).toHaveLength(18);
});

test("the BMI calculator gives a child's value without an adult category", async () => {
  await renderApp(await api.createPatient({ dob: addDaysToDate(getToday(), -3650) }));
  await openScreen(ROUTES.BMI_CALCULATOR);
  await screen.findByText(/^Adult categories don't apply/);

  await fillField('Feet', '4');
  await fillField('Weight', '25');
  await pressButton('Calculate');

  expect(await screen.findByText('16.8')).toBeOnTheScreen();
  expect(screen.queryByText('Underweight')).not.toBeOnTheScreen();
});

test("child growth opens on the family's child, with milestones for their age", async () => {
  await renderApp(await api.signInAs('patient'));
  await openScreen(ROUTES.CHILD_GROWTH);
  await screen.findByText('In the usual range');

  await chooseRadio('Milestones');

  expect(await screen.findByText('By 18 months')).toBeOnTheScreen();
});
