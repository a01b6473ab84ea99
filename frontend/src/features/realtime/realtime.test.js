import { screen } from '@testing-library/react-native';

import { waitForSynchronization } from '@test/connection';
import { api, renderApp } from '@test/renderApp';

import { createPendingProfessional } from '../../../dev/testData/professionals';

test('acceptance check 2: the waiting screen changes to the dashboard by itself', async () => {
  const doctor = await createPendingProfessional(api, 'doctor');
  const admin = await api.signInAs('admin');
  await renderApp(doctor);
  await waitForSynchronization();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();

  await admin.post(`/verifications/${doctor.user.id}/approve`, { version: 1 });

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('shows the sign-in screen as soon as the session ends on the server', async () => {
  const patient = await api.createPatient();
  await renderApp(patient);
  await waitForSynchronization();

  await patient.post('/auth/logout');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
