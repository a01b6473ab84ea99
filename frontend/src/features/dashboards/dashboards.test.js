import { screen, userEvent } from '@testing-library/react-native';

import { SCREENS } from '@/navigation/features';
import { api, renderApp } from '@test/renderApp';

import { MORE_SECTIONS_BY_ROLE } from './moreLinks';
import { bookAppointment } from '../../../dev/testData/appointments';
import { createOrder } from '../../../dev/testData/orders';
import { createDoctor } from '../../../dev/testData/professionals';

async function arrangeAppointment() {
  const allergies = [{ substance: 'Penicillin', reaction: 'Rash', severity: 'severe' }];
  const patient = await api.createPatient({ allergies });
  const doctor = await createDoctor(api, { name: 'Noor Fatima' });
  await bookAppointment(api, patient, doctor);
  return { patient, doctor };
}

test("the patient's home names the doctor of the next visit", async () => {
  await renderApp((await arrangeAppointment()).patient);

  expect(await screen.findByText('Dr. Noor Fatima')).toBeOnTheScreen();
});

test("the patient's home shows the status of an open order", async () => {
  const { patient, order } = await createOrder(api);

  await renderApp(patient);

  expect(
    await screen.findByText(new RegExp(`^Order ${order.number}.+Received$`)),
  ).toBeOnTheScreen();
});

test("the doctor's home shows the allergy of the next patient", async () => {
  await renderApp((await arrangeAppointment()).doctor);

  expect(await screen.findByText('Penicillin allergy')).toBeOnTheScreen();
});

test('More lists the links of the role', async () => {
  await renderApp(await api.createPatient());

  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));

  expect(await screen.findByText('Who viewed my record')).toBeOnTheScreen();
});

test.each(Object.keys(MORE_SECTIONS_BY_ROLE))(
  'every link in More opens a screen for a %s',
  (role) => {
    const routeNames = MORE_SECTIONS_BY_ROLE[role].flatMap(({ links }) =>
      links.map((link) => link.routeName),
    );
    const reachableNames = SCREENS.filter(({ audiences }) => audiences.includes(role)).map(
      ({ name }) => name,
    );

    expect(routeNames.filter((name) => !reachableNames.includes(name))).toEqual([]);
  },
);
