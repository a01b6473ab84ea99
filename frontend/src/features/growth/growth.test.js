import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { addDaysToDate, getToday, toInstant } from '@/utils/dates';
import { chooseRadio } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

test("the milestones open on the checklist for the child's age", async () => {
  await renderApp(await api.signInAs('patient'));
  await openScreen(ROUTES.CHILD_GROWTH);
  await screen.findByText('In the usual range');

  await chooseRadio('Milestones');

  expect(await screen.findByText('By 18 months')).toBeOnTheScreen();
});

test('a weight that was entered as a vital is scored on the growth chart', async () => {
  const vitals = [{ type: 'weight', value: 7, unit: 'kg', takenAt: toInstant(getToday()) }];
  await renderApp(await api.createPatient({ dob: addDaysToDate(getToday(), -365), vitals }));

  await openScreen(ROUTES.CHILD_GROWTH);

  expect(await screen.findByText('z-score -2.05')).toBeOnTheScreen();
});
