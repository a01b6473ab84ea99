import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { buyPlan, requestHomeVisit } from '../../../dev/testData/appointments';
import { createDoctor } from '../../../dev/testData/professionals';

test('asks for a preferred time before sending a request', async () => {
  const [patient, doctor] = await Promise.all([api.createPatient(), createDoctor(api)]);
  await buyPlan(api, patient);
  await renderApp(patient);
  await openScreen(ROUTES.HOME_VISIT_REQUEST, { doctorId: doctor.user.id });

  await pressButton('Send request');

  expect(await screen.findByText('Choose a time that suits you')).toBeOnTheScreen();
});

test('a doctor declines a request', async () => {
  const [patient, doctor] = await Promise.all([api.createPatient(), createDoctor(api)]);
  const { id } = await requestHomeVisit(api, patient, doctor);
  await renderApp(doctor);
  await openScreen(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id });

  await pressButton('Decline');
  await pressButton('Decline request');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});
