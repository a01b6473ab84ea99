import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { pressButton } from '@test/actions';
import { waitForSynchronization } from '@test/connection';
import { api, openScreen, renderApp } from '@test/renderApp';

import { buyPlan, createParticipants, requestHomeVisit } from '../../../dev/testData/appointments';

test('asks for a preferred time before sending a request', async () => {
  const { patient, doctor } = await createParticipants(api);
  await buyPlan(api, patient);
  await renderApp(patient);
  await openScreen(ROUTES.HOME_VISIT_REQUEST, { doctorId: doctor.user.id });

  await pressButton('Send request');

  expect(await screen.findByText('Choose a time that suits you')).toBeOnTheScreen();
});

test('a doctor declines a request', async () => {
  const { patient, doctor } = await createParticipants(api);
  const { id } = await requestHomeVisit(api, patient, doctor);
  await renderApp(doctor);
  await openScreen(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id });

  await pressButton('Decline');
  await pressButton('Decline request');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

test('booking a cancelled request again keeps its address', async () => {
  const { patient, doctor } = await createParticipants(api);
  const { id } = await requestHomeVisit(api, patient, doctor);
  await patient.post(`/appointments/${id}/cancel`);
  await renderApp(patient);
  await waitForSynchronization();
  await openScreen(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id });

  await pressButton('Book again');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('House 42, Model Town');
});
