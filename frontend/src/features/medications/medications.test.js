import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createPrescribedPatient } from '../../../dev/testData/prescriptions';

async function openPrescribedMedication() {
  const { patient, prescription } = await createPrescribedPatient(api);
  await renderApp(patient);
  await openScreen(ROUTES.MEDICATION_DETAIL, {
    patientId: patient.user.patientId,
    medicationId: prescription.items[0].id,
  });
  await screen.findByText('View prescription');
}

test('shows the amounts that typed shorthand stands for', async () => {
  const patient = await api.createPatient();
  await renderApp(patient);
  await openScreen(ROUTES.MEDICATION_EDITOR, { patientId: patient.user.patientId });

  await fillField('Or type how often', '1+0+2');

  expect(screen.getByLabelText('Night')).toHaveDisplayValue('2');
});

test('saves the schedule that typed shorthand fills', async () => {
  const patient = await api.createPatient();
  const { patientId } = patient.user;
  await renderApp(patient);
  await openScreen(ROUTES.MEDICATION_EDITOR, { patientId });

  await fillField('Medicine', 'Metformin');
  await fillField('Or type how often', '1+0+2');
  await pressButton('Save medicine');

  await screen.findByText('Medicine saved');
  const { items } = await patient.get(`/patients/${patientId}/medications`);
  expect(items[0].schedule).toEqual({
    type: 'daily',
    amounts: { morning: 1, noon: 0, evening: 0, night: 2 },
  });
});

test.each([
  ['Klaricid 500 mg', '250 mg', 'Medicine', 'Klaricid', /has a different strength/],
  ['Panadol syrup', '500 mg', 'Medicine', 'Panadol', /doesn't fit the name or dose/],
  ['Panadol', '2 puffs', 'Dose', '500 mg', /doesn't fit the name or dose/],
])(
  'clears the conflict of %s with %s when %s becomes %s',
  async (drug, dose, label, text, error) => {
    const patient = await api.createPatient();
    await renderApp(patient);
    await openScreen(ROUTES.MEDICATION_EDITOR, { patientId: patient.user.patientId });
    await fillField('Medicine', drug);
    await fillField('Dose', dose);
    await fillField('Or type how often', '2+0+2');
    await pressButton('Save medicine');
    await screen.findByText(error);

    await fillField(label, text);

    await waitFor(() => expect(screen.queryByText(error)).not.toBeOnTheScreen());
  },
);

test('offers reminder times for a prescribed medication', async () => {
  await openPrescribedMedication();

  expect(screen.getByRole('button', { name: 'Night, 10:00 pm' })).toBeOnTheScreen();
});

test('offers no editor for a prescribed medication', async () => {
  await openPrescribedMedication();

  expect(screen.queryByRole('button', { name: 'Edit medicine' })).not.toBeOnTheScreen();
});
