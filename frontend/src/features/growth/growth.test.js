import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { socket } from '@/services/socket';
import { addDaysToDate, getToday, toInstant } from '@/utils/dates';
import { chooseRadio, fillField, pressButton } from '@test/actions';
import { waitForSynchronization } from '@test/connection';
import { api, openScreen, renderApp } from '@test/renderApp';

const WEIGHT_VITAL = { type: 'weight', value: 7, unit: 'kg', takenAt: toInstant(getToday()) };

/** The patient is a girl of 365 days, for whom 7 kg has the z-score -2.05. */
async function renderGrowthScreen(details) {
  const account = await api.createPatient({ dob: addDaysToDate(getToday(), -365), ...details });
  await renderApp(account);
  await openScreen(ROUTES.CHILD_GROWTH);
  await screen.findByText(/^Curves: WHO/);
  return account;
}

test("the milestones open on the checklist for the child's age", async () => {
  await renderApp(await api.signInAs('patient'));
  await openScreen(ROUTES.CHILD_GROWTH);
  await screen.findByText('In the usual range');

  await chooseRadio('Milestones');

  expect(await screen.findByText('By 18 months')).toBeOnTheScreen();
});

test('a weight that was entered as a vital is scored on the growth chart', async () => {
  await renderGrowthScreen({ vitals: [WEIGHT_VITAL] });

  expect(await screen.findByText('z-score -2.05')).toBeOnTheScreen();
});

test("the later of one day's two measurements is listed first", async () => {
  const account = await renderGrowthScreen();

  for (const weightKg of [7, 8]) {
    await account.post(`/patients/${account.user.patientId}/growth-entries`, {
      date: getToday(),
      weightKg,
    });
  }

  const laterRow = await screen.findByRole('button', { name: '8 kg' });
  expect(screen.getAllByRole('button', { name: / kg$/ }).indexOf(laterRow)).toBe(0);
});

test('typing a height clears the error that asks for a measurement', async () => {
  await renderGrowthScreen();
  await pressButton('Add a measurement');
  await pressButton('Save');
  const error = await screen.findByText('Enter at least one measurement');

  await fillField('Height', '74');

  await waitFor(() => expect(error).not.toBeOnTheScreen());
});

describe('without live updates', () => {
  let account;

  beforeEach(async () => {
    account = await renderGrowthScreen();
    await waitForSynchronization();
    socket.stop();
  });

  test('a saved measurement is scored', async () => {
    await pressButton('Add a measurement');
    await fillField('Weight', '7');

    await pressButton('Save');

    expect(await screen.findByText('z-score -2.05')).toBeOnTheScreen();
  });

  test.each([
    ['growth-entries', { date: getToday(), weightKg: 7 }],
    ['vitals', WEIGHT_VITAL],
  ])(
    'pull to refresh loads a weight that another phone added to %s',
    async (collection, record) => {
      await account.post(`/patients/${account.user.patientId}/${collection}`, record);

      fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

      expect(await screen.findByText('z-score -2.05')).toBeOnTheScreen();
    },
  );
});
