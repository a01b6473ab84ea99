import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import { ROUTES } from '@/navigation/routes';
import { usePreferences } from '@/services/preferences';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

test("a verified doctor's name is read-only", async () => {
  await renderApp(await api.signInAs('doctor'));
  await openScreen(ROUTES.ACCOUNT_PROFILE);

  expect(await screen.findByLabelText('Full name')).toHaveProp('readOnly', true);
});

async function submitUnchangedPassword() {
  await renderApp(await api.createPatient());
  await openScreen(ROUTES.CHANGE_PASSWORD);
  await fillField('Current password', 'same password');
  await fillField('New password', 'same password');
  await pressButton('Change password');
}

test('the new password must differ from the current one', async () => {
  await submitUnchangedPassword();

  expect(await screen.findByText(/different from your current one/)).toBeOnTheScreen();
});

test("correcting the current password clears the new password's error", async () => {
  await submitUnchangedPassword();
  await screen.findByText(/different from your current one/);

  await fillField('Current password', 'earlier password');

  expect(await screen.findByText('At least 8 characters')).toBeOnTheScreen();
});

test('choosing a unit stores it', async () => {
  await renderApp(await api.createPatient());
  await openScreen(ROUTES.PREFERENCES);

  await userEvent.press(await screen.findByRole('radio', { name: 'mmol/L' }));

  expect(usePreferences.getState().glucoseUnit).toBe('mmol/L');
});

test('the device list marks this phone', async () => {
  await renderApp(await api.createPatient());
  await openScreen(ROUTES.SIGNED_IN_DEVICES);

  expect(await screen.findByText('This phone')).toBeOnTheScreen();
});

test("the shared PDF holds the patient's allergies", async () => {
  const allergies = [{ substance: 'Penicillin', reaction: 'Rash', severity: 'severe' }];
  await renderApp(await api.createPatient({ allergies }));
  await openScreen(ROUTES.RECORD_SUMMARY);

  await pressButton('Share PDF');

  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.calls[0][0].html).toContain('Penicillin');
});
