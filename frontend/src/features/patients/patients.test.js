import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { chooseRadio, fillField, pickDateTime, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createUnclaimedPatient } from '../../../dev/testData/patients';

async function submitClaimCode(code, dob) {
  await renderApp(await api.createPatient());
  await openScreen(ROUTES.CLAIM_RECORD);
  await fillField('Code', code);
  await pickDateTime('Date of birth', dob);
  await pressButton('Find record');
}

test('the Family screen shows an edited name', async () => {
  await renderApp(await api.createPatient());
  await openScreen(ROUTES.FAMILY);
  await pressButton(/^Amna Riaz/);

  await fillField('Full name', 'Amna Saeed');
  await pressButton('Save');

  expect(await screen.findByText('Amna Saeed')).toBeOnTheScreen();
});

test("switching the profile shows that family member's records", async () => {
  await renderApp(await api.signInAs('patient'));
  await openScreen(ROUTES.LAB_ORDERS);
  await screen.findByText('Lipid profile');

  await pressButton('Sana Tariq, switch profile');
  await chooseRadio(/^Zoya Tariq/);

  expect(await screen.findByText('No lab tests yet')).toBeOnTheScreen();
});

test('names a code that does not match the birth date', async () => {
  const { code } = await createUnclaimedPatient(api);

  await submitClaimCode(code, new Date(1958, 2, 2));

  expect(await screen.findByText(/^That code and date of birth don't match/)).toBeOnTheScreen();
});

test('offers no merge into a profile with another birth date', async () => {
  const { code } = await createUnclaimedPatient(api);

  await submitClaimCode(code, new Date(1958, 1, 3));

  expect(await screen.findByRole('radio', { name: /^Add as a family member/ })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /^Merge into/ })).not.toBeOnTheScreen();
});

test("shares a claim code without the patient's name or birth date", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { doctor, patientId } = await createUnclaimedPatient(api);
  await renderApp(doctor);
  await openScreen(ROUTES.PATIENT_PROFILE, { patientId });

  await pressButton('Claim code');
  await pressButton('Create code');
  await pressButton('Share code');

  const [{ message }] = share.mock.lastCall;
  expect(message).toMatch(/^Your Nabz code is \w{5}-\w{5}\./);
  expect(message).not.toMatch(/Akbar|Feb 1958/);
});
