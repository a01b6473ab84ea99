import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createTreatedPatient } from '../../../dev/testData/patients';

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

test("a doctor cannot withdraw the patient's declaration of no known allergies", async () => {
  const { doctor, patientId } = await createTreatedPatient(api, { hasNoKnownAllergies: true });
  await renderApp(doctor);

  await openScreen(ROUTES.PATIENT_HISTORY, { patientId, section: 'allergies' });

  await screen.findByRole('heading', { name: 'No known allergies' });
  expect(screen.queryByRole('button', { name: "I'm not sure" })).not.toBeOnTheScreen();
});

test('the header names the patient for a doctor', async () => {
  const { doctor, patientId } = await createTreatedPatient(api);
  await renderApp(doctor);

  await openScreen(ROUTES.PATIENT_HISTORY, { patientId });

  expect(await screen.findByText('Amna Riaz')).toBeOnTheScreen();
});
