import { screen, userEvent } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { fillField, pressButton } from '@test/actions';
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

describe('after a declined request, the form keeps its address and reason', () => {
  beforeEach(async () => {
    const { patient, doctor } = await createParticipants(api);
    const { id } = await requestHomeVisit(api, patient, doctor);
    await doctor.post(`/home-visits/${id}/decline`);
    await renderApp(patient);
    await waitForSynchronization();
    await openScreen(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id });
  });

  async function searchAnotherDoctor(name) {
    await pressButton('Find another doctor');
    await fillField('Name or specialty', name);
    await screen.findByText('1 doctor');
  }

  async function expectPrefilledForm() {
    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('House 42, Model Town');
    expect(screen.getByLabelText('Reason for the visit')).toHaveDisplayValue(/^Swollen ankles/);
  }

  test('for the same doctor', async () => {
    await pressButton('Ask this doctor again');

    await expectPrefilledForm();
  });

  test('for a doctor in the search results', async () => {
    await searchAnotherDoctor('Shazia Rehman');

    await pressButton('Request a visit from Dr. Shazia Rehman');

    await expectPrefilledForm();
  });

  test('for a doctor whose profile was opened first', async () => {
    await searchAnotherDoctor('Shazia Rehman');
    await userEvent.press(screen.getByText('Dr. Shazia Rehman'));

    await pressButton('Request a home visit');

    await expectPrefilledForm();
  });
});
