import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { addDaysToDate, getToday } from '@/utils/dates';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

test("the BMI calculator gives a child's value without an adult category", async () => {
  await renderApp(await api.createPatient({ dob: addDaysToDate(getToday(), -3650) }));
  await openScreen(ROUTES.BMI_CALCULATOR);
  await screen.findByText(/^Adult categories don't apply/);

  await fillField('Feet', '4');
  await fillField('Weight', '25');
  await pressButton('Calculate');

  expect(await screen.findByText('16.8')).toBeOnTheScreen();
  expect(screen.queryByText('Underweight')).not.toBeOnTheScreen();
});
