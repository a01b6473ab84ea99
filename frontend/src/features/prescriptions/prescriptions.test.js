import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';

import { MedicationFields } from '@/features/medications/components/MedicationFields';
import { ROUTES } from '@/navigation/routes';
import { getAdapters } from '@/services/adapters';
import { endSession } from '@/services/session';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { buildItem, createPrescribedPatient } from '../../../dev/testData/prescriptions';

// The real component, wrapped to count its renders.
jest.mock('@/features/medications/components/MedicationFields', () => ({
  MedicationFields: jest.fn(
    jest.requireActual('@/features/medications/components/MedicationFields').MedicationFields,
  ),
}));

let fixture;

beforeAll(async () => {
  fixture = await createPrescribedPatient(api, {
    items: [buildItem({ drug: 'Simvastatin', dose: '20 mg' })],
    notes: 'Avoid grapefruit.',
    refillCount: 2,
  });
});

async function openEditor() {
  await renderApp(fixture.doctor);
  await openScreen(ROUTES.PRESCRIPTION_EDITOR, { patientId: fixture.prescription.patientId });
}

test("opens a prescription from the patient's list", async () => {
  await renderApp(fixture.patient);
  await openScreen(ROUTES.PRESCRIPTIONS);

  await userEvent.press(await screen.findByText('Active'));

  expect(await screen.findByRole('button', { name: 'Share with pharmacy' })).toBeOnTheScreen();
});

test('shows a schedule in both languages', async () => {
  await renderApp(fixture.patient);

  await openScreen(ROUTES.PRESCRIPTION_DETAIL, { prescriptionId: fixture.prescription.id });

  expect(await screen.findByText(/^1 tablet morning and night/)).toBeOnTheScreen();
  expect(screen.getByText(/کھانے کے بعد/)).toBeOnTheScreen();
});

test('sends the prescription to the print dialog', async () => {
  await renderApp(fixture.patient);
  await openScreen(ROUTES.PRESCRIPTION_DETAIL, { prescriptionId: fixture.prescription.id });

  await pressButton('Print');

  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.lastCall[0].html).toContain('Simvastatin');
});

test('deletes exported PDFs at sign-out', async () => {
  const deleteExportedFiles = jest.spyOn(getAdapters().printing, 'deleteExportedFiles');

  await endSession();

  expect(deleteExportedFiles).toHaveBeenCalledTimes(1);
});

test('alerts to an interaction with a current medication while typing', async () => {
  await openEditor();

  await fillField('Medicine', 'Klaricid');

  expect(await screen.findByText('Major interaction with simvastatin')).toBeOnTheScreen();
});

test('names a missing quantity instead of opening the review', async () => {
  await openEditor();

  await pressButton('Review and issue');

  expect(await screen.findByText('Enter how many to dispense')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Issue prescription' })).not.toBeOnTheScreen();
});

test('fills the editor from the last prescription', async () => {
  await openEditor();

  await pressButton('Repeat last');

  expect(await screen.findByText('Simvastatin 20 mg')).toBeOnTheScreen();
});

test('repeats the notes and refills of the last prescription', async () => {
  await openEditor();

  await pressButton('Repeat last');

  expect(await screen.findByDisplayValue('Avoid grapefruit.')).toBeOnTheScreen();
  expect(screen.getByText('2 refills')).toBeOnTheScreen();
});

test('adds no second blank item', async () => {
  await openEditor();
  await fillField('Medicine', 'Panadol');

  await pressButton('Add medicine');
  await pressButton('Add medicine');

  expect(screen.getAllByText(/^Medicine \d$/)).toHaveLength(1);
});

test('leaves a blank item out of the review', async () => {
  await openEditor();
  await pressButton('Repeat last');
  await pressButton('Add medicine');

  await pressButton('Review and issue');

  expect(await screen.findByText('Review for Amna Riaz')).toBeOnTheScreen();
});

test('offers no review of an unchanged prescription', async () => {
  const { id: prescriptionId, patientId } = fixture.prescription;
  await renderApp(fixture.doctor);

  await openScreen(ROUTES.PRESCRIPTION_EDITOR, { patientId, prescriptionId });

  expect(await screen.findByRole('button', { name: 'Review changes' })).toBeDisabled();
});

test('does not render the form again while the doctor types', async () => {
  await openEditor();
  await fillField('Dose', '5');
  MedicationFields.mockClear();

  await userEvent.type(screen.getByLabelText('Medicine'), 'Klaricid');
  await userEvent.type(screen.getByLabelText('Directions'), 'After food');
  await screen.findByText('Major interaction with simvastatin');

  expect(MedicationFields).not.toHaveBeenCalled();
});
