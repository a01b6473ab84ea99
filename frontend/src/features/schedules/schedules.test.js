import { screen, userEvent } from '@testing-library/react-native';

import { chooseRadio, pressButton } from '@test/actions';
import { api, renderApp } from '@test/renderApp';

import { createDoctor } from '../../../dev/testData/professionals';

async function openSchedule(options) {
  await renderApp(await createDoctor(api, options));
  await userEvent.press(await screen.findByRole('tab', { name: 'Schedule' }));
}

test('shows saved hours in the week', async () => {
  await openSchedule({ hours: [] });

  await pressButton(/^Tuesday/);
  await pressButton('Save');

  expect(await screen.findByText('9:00 am to 1:00 pm · 30 min')).toBeOnTheScreen();
});

test('warns about hours of a mode that the profile does not offer', async () => {
  await openSchedule({ modes: ['virtual'] });

  expect(await screen.findByText(/Patients can't book your clinic hours/)).toBeOnTheScreen();
});

test('lists a date after it is blocked', async () => {
  await openSchedule();

  await chooseRadio('Blocked dates');
  await pressButton('Block dates');
  await screen.findByText('No visits are booked on these dates.');
  await pressButton('Block');

  expect(await screen.findByRole('button', { name: /^Unblock/ })).toBeOnTheScreen();
});
