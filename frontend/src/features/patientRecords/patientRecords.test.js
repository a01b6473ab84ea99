import { screen, userEvent } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createTreatedPatient, createUnclaimedPatient } from '../../../dev/testData/patients';

async function renderPatientList() {
  await renderApp((await createUnclaimedPatient(api)).doctor);
  await userEvent.press(await screen.findByRole('tab', { name: 'Patients' }));
}

test('a patient in the list opens their profile with its allergies', async () => {
  await renderPatientList();

  await pressButton(/^Akbar Ali/);

  expect(await screen.findByText('Aspirin allergy')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await renderPatientList();

  await fillField('Search by name', 'Bashir');

  expect(await screen.findByText('No patient with that name')).toBeOnTheScreen();
});

test("a former patient's timeline offers no filter for the vitals that it hides", async () => {
  const doctor = await api.signInAs('doctor');
  const { items } = await doctor.post('/patient-searches', { name: 'Abdul Ghani' });
  await renderApp(doctor);

  await openScreen(ROUTES.PATIENT_PROFILE, { patientId: items[0].id });

  await screen.findByText('You see only what you wrote');
  expect(screen.queryByRole('radio', { name: 'Vitals' })).not.toBeOnTheScreen();
});

test('a saved visit note shows on the timeline', async () => {
  const { doctor, patientId } = await createTreatedPatient(api);
  await renderApp(doctor);
  await openScreen(ROUTES.PATIENT_PROFILE, { patientId });

  await pressButton('Visit note');
  await fillField('Complaint', 'Headache for a week');
  await pressButton('Save note');

  expect(await screen.findByText('Headache for a week')).toBeOnTheScreen();
});

test('the patient sees which doctor viewed which part of the record', async () => {
  const { patient, doctor, patientId } = await createTreatedPatient(api);
  await doctor.get(`/patients/${patientId}/allergies`);
  await renderApp(patient);

  await openScreen(ROUTES.RECORD_ACCESS_LOG);

  expect(await screen.findByText('Dr. Sara Khan')).toBeOnTheScreen();
  expect(screen.getByText('Allergies')).toBeOnTheScreen();
});
