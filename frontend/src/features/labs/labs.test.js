import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { queryClient } from '@/services/queryClient';
import { chooseRadio, fillField, pressButton } from '@test/actions';
import { waitForSynchronization } from '@test/connection';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createUnclaimedPatient } from '../../../dev/testData/patients';

const LOW_HAEMOGLOBIN = {
  testName: 'CBC',
  resultValues: [{ name: 'Haemoglobin', value: '9.1', unit: 'g/dL', range: { low: 12 } }],
};

async function renderLabList() {
  await renderApp(await api.createPatient({ labResults: [LOW_HAEMOGLOBIN] }));
  await openScreen(ROUTES.LAB_ORDERS);
}

test('a corrected value is no longer marked out of range', async () => {
  await renderLabList();
  await pressButton(/^CBC/);
  await screen.findByText('Low');

  await pressButton('Edit result');
  await fillField('Result', '13.1');
  await pressButton('Save result');

  expect(await screen.findByText('In range')).toBeOnTheScreen();
});

test('typing a value clears the error that asks for a report or a value', async () => {
  await renderLabList();
  await pressButton('Add result');
  await pressButton('Save result');
  const error = await screen.findByText('Attach the report or add at least one value');

  await fillField('Result', '13.1');

  await waitFor(() => expect(error).not.toBeOnTheScreen());
});

test('a deleted lab test does not show as "Not found" while its screen closes', async () => {
  await renderLabList();
  await pressButton(/^CBC/);
  await pressButton('Delete lab test');

  await pressButton('Delete');
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  await waitForSynchronization();

  expect(screen.queryByText('Not found')).not.toBeOnTheScreen();
});

test('filters the list by status', async () => {
  await renderLabList();

  await chooseRadio('Ordered');

  expect(await screen.findByText('No tests with this status')).toBeOnTheScreen();
});

test("a doctor's order shows on the timeline", async () => {
  const { doctor, patientId } = await createUnclaimedPatient(api);
  await renderApp(doctor);
  await openScreen(ROUTES.PATIENT_PROFILE, { patientId });

  await pressButton('Order lab');
  await fillField('Test name', 'Vitamin B12');
  await pressButton('Order test');

  expect(await screen.findByText('Vitamin B12')).toBeOnTheScreen();
});

test("a range's keypad has a minus sign", async () => {
  await renderLabList();

  await pressButton('Add result');

  const expectedType = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });
  expect(await screen.findByLabelText('Normal from')).toHaveProp('keyboardType', expectedType);
});

test.each(['Result', 'Normal from'])(
  'a negative number in %s is laid out left to right',
  async (label) => {
    await renderLabList();
    await pressButton('Add result');

    await fillField(label, '-2');

    expect(screen.getByLabelText(label)).toHaveStyle({ writingDirection: 'ltr' });
  },
);
