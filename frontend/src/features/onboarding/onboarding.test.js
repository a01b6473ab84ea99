import { randomUUID } from 'node:crypto';

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { BackHandler, Switch } from 'react-native';
import PagerView from 'react-native-pager-view';

import { apiClient } from '@/services/apiClient';
import { chooseRadio, fillField, pickDateTime, pressButton } from '@test/actions';
import { readStoredJson, restartApp } from '@test/connection';
import { attachFile } from '@test/files';
import { api, renderApp } from '@test/renderApp';

import { PASSWORD } from '../../../dev/testApi';

async function continueToSteps(...stepNumbers) {
  for (const stepNumber of stepNumbers) {
    await pressButton('Continue');
    await screen.findByText(`Step ${stepNumber} of 5`);
    await screen.findByRole('button', { name: /^(Continue|Save profile)$/, busy: false });
  }
}

async function fillDemographics() {
  await pickDateTime('Date of birth', new Date(1990, 3, 12));
  await chooseRadio('Female');
}

async function renderWizardWithDemographics() {
  await renderApp(await api.signUp('patient', 'Amna Riaz'));
  await fillDemographics();
}

test('acceptance check 1: a medication, a lab result and a file from the wizard are in Medical History', async () => {
  await renderApp();
  await pressButton('Create an account');
  await fillField('Full name', 'Amna Riaz');
  await fillField('Email', `${randomUUID()}@example.com`);
  await fillField('Mobile number', '0300 1234567');
  await fillField('Password', PASSWORD);
  await pressButton('Create account');

  await fillDemographics();
  await continueToSteps(2, 3, 4, 5);
  await pressButton('Add a medicine');
  await fillField('Medicine', 'Metformin');
  await fillField('Dose', '500 mg');
  await pressButton('Add medicine');
  await pressButton('Add a lab result');
  await fillField('Test name', 'HbA1c');
  await fillField('Result', '7.8');
  await pressButton('Add lab result');
  await attachFile();
  await screen.findByRole('button', { name: /^lab-report/ });
  await pressButton('Save profile');

  await userEvent.press(await screen.findByRole('tab', { name: 'Health' }));
  await chooseRadio('Medicines');
  expect(await screen.findByText('Metformin 500 mg')).toBeOnTheScreen();
  await chooseRadio('Labs');
  expect(await screen.findByText('HbA1c')).toBeOnTheScreen();
  await chooseRadio('Files');
  expect(await screen.findByText('lab-report')).toBeOnTheScreen();
});

test('stays on the first step until the birth date is chosen', async () => {
  await renderApp(await api.signUp('patient', 'Amna Riaz'));

  await pressButton('Continue');

  expect(await screen.findByText('Choose the date of birth')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

test('Continue moves the native pager to the next page', async () => {
  await renderWizardWithDemographics();
  const setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage');

  await continueToSteps(2);

  expect(setPage).toHaveBeenLastCalledWith(1);
});

test('a restart opens the native pager on the same page with the typed text', async () => {
  await renderWizardWithDemographics();
  await continueToSteps(2, 3);
  await fillField('Allergic to', 'Shellf');

  await restartApp();

  expect(await screen.findByLabelText('Allergic to')).toHaveDisplayValue('Shellf');
  expect(screen.UNSAFE_getByType(PagerView).props.initialPage).toBe(2);
});

test('the hardware back button returns to the previous step', async () => {
  await renderWizardWithDemographics();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await continueToSteps(2);
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

test('choosing another vital type adds the complete reading that was typed', async () => {
  await renderWizardWithDemographics();
  await continueToSteps(2);
  await fillField('Upper (systolic)', '120');
  await fillField('Lower (diastolic)', '80');

  await chooseRadio('Weight');

  expect(await screen.findByText('120/80 mmHg')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
});

test('a dangerous reading keeps its advice after it is added', async () => {
  await renderWizardWithDemographics();
  await continueToSteps(2);
  await fillField('Upper (systolic)', '70');
  await fillField('Lower (diastolic)', '40');

  await pressButton('Add reading');

  await screen.findByText('70/40 mmHg');
  expect(screen.getByRole('button', { name: /1122/ })).toBeOnTheScreen();
});

test('"No known allergies" cannot be switched on over a typed allergy', async () => {
  await renderWizardWithDemographics();
  await continueToSteps(2, 3);

  await fillField('Allergic to', 'Penicillin');

  expect(screen.UNSAFE_getByType(Switch).props.disabled).toBe(true);
});

test('offers no claim code once a later step has input that a claim would discard', async () => {
  await renderWizardWithDemographics();
  const claimButton = screen.getByRole('button', { name: /^Enter a code/ });
  await continueToSteps(2);
  await fillField('Upper (systolic)', '120');

  await pressButton('Back');

  expect(claimButton).not.toBeOnTheScreen();
});

describe('a file that is still uploading', () => {
  const listStoredFiles = () => new Directory(Paths.document, 'EncryptedFiles').list();

  async function attachStalledFile(options) {
    const post = jest.spyOn(apiClient, 'post').mockReturnValueOnce(new Promise(() => {}));
    await attachFile(options);
    await waitFor(async () => expect(await readStoredJson()).toContain('lab-report'));
    post.mockRestore();
  }

  beforeEach(async () => {
    await renderWizardWithDemographics();
    await continueToSteps(2, 3, 4, 5);
  });

  test('uploads after a restart', async () => {
    await attachStalledFile();

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Remove lab-report' })).toBeOnTheScreen();
  });

  test("uploads after a restart as a lab result's report", async () => {
    await pressButton('Add a lab result');
    await attachStalledFile({ buttonName: 'Attach the report' });

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Remove lab-report' })).toBeOnTheScreen();
  });

  test('blocks saving the profile', async () => {
    await attachStalledFile();

    await pressButton('Save profile');

    expect(await screen.findByText(/^A file hasn't uploaded yet/)).toBeOnTheScreen();
  });

  test('is deleted from the phone when its upload is cancelled', async () => {
    await attachStalledFile();

    await pressButton('Cancel uploading lab-report');

    await waitFor(() => expect(listStoredFiles()).toEqual([]));
  });
});
