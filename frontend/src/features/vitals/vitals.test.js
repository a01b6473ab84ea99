import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { chooseRadio, fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { LIMITS_BY_UNIT } from './vitalForm';
import { VITAL_TYPES } from './vitalTypes';

async function openWeightDetail() {
  const patient = await api.createPatient();
  await renderApp(patient);
  await openScreen(ROUTES.VITAL_DETAIL, { patientId: patient.user.patientId, type: 'weight' });
}

test('a reading added on the detail screen joins its list', async () => {
  await openWeightDetail();

  await pressButton('Add a reading');
  await fillField('Reading', '۷۲٫۵');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: '72.5 kg' })).toBeOnTheScreen();
});

test('a typed reading stays when its type is changed', async () => {
  await openWeightDetail();
  await pressButton('Add a reading');
  await fillField('Reading', '72');

  await chooseRadio('Heart rate');

  expect(screen.getByLabelText('Reading')).toHaveDisplayValue('72');
});

test('correcting the systolic value clears the error of the diastolic one', async () => {
  await openWeightDetail();
  await pressButton('Add a reading');
  await chooseRadio('Blood pressure');
  await fillField('Upper (systolic)', '60');
  await fillField('Lower (diastolic)', '90');
  await pressButton('Save');
  const error = await screen.findByText('This must be less than the upper number');

  await fillField('Upper (systolic)', '160');

  await waitFor(() => expect(error).not.toBeOnTheScreen());
});

test('the server accepts the lowest and highest value that the form accepts', async () => {
  const takenAt = '2026-01-01T00:00:00Z';
  const vitals = Object.entries(VITAL_TYPES).flatMap(([type, { units }]) =>
    units.flatMap((unit) =>
      (LIMITS_BY_UNIT[unit] ?? []).map((value) => ({
        type,
        unit,
        value,
        takenAt,
        diastolic: type === 'bp' ? 20 : null,
      })),
    ),
  );

  const patient = await api.createPatient({ vitals });

  expect((await patient.get(`/patients/${patient.user.patientId}/vitals`)).items).toHaveLength(18);
});
