import { waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import { ROUTES } from '@/navigation/routes';
import { pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { buyPlan } from '../../../dev/testData/appointments';

test("shares a payment's receipt as a PDF", async () => {
  const patient = await api.createPatient();
  await buyPlan(api, patient);
  await renderApp(patient);
  await openScreen(ROUTES.PAYMENTS);
  await pressButton(/Premium Monthly/);

  await pressButton('Share as PDF');

  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.calls[0][0].html).toContain('Rs\u00a0990 · Paid');
});
