import { act, screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { apiClient } from '@/services/apiClient';
import { ApiError } from '@/services/apiError';
import { invalidateRecordTypes } from '@/services/queryClient';
import { fillField, pressButton } from '@test/actions';
import { waitForSynchronization } from '@test/connection';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createPrescribedPatient } from '../../../dev/testData/prescriptions';

const SAFETY_DISCLAIMER = /^Alerts come from a limited list/;
const sendRequest = apiClient.request;

/** Returns a function that lists the prescriptions that the editor has issued. */
async function reviewRepeatedPrescription(details) {
  const { doctor, appointment, prescription } = await createPrescribedPatient(api, details);
  const { patientId } = prescription;
  await renderApp(doctor);
  await openScreen(ROUTES.PRESCRIPTION_EDITOR, {
    patientId,
    appointmentId: appointment.id,
    shouldRepeatLast: true,
  });
  await pressButton('Review and issue');
  const path = `/patients/${patientId}/prescriptions?appointmentId=${appointment.id}`;
  return async () => {
    const { items } = await doctor.get(path);
    return Promise.all(items.map(({ id }) => doctor.get(`/prescriptions/${id}`)));
  };
}

async function submitWithTimeout(buttonName, { isDelivered }) {
  await screen.findByText(SAFETY_DISCLAIMER);
  await waitForSynchronization();
  jest.spyOn(apiClient, 'request').mockImplementationOnce(async (request) => {
    if (isDelivered) await sendRequest(request);
    throw new ApiError({ code: 'timeout' });
  });
  await pressButton(buttonName);
  await screen.findByText(/^That took too long/);
}

async function changeNotes(notes) {
  await pressButton('Close');
  await fillField('Notes', notes);
  await pressButton(/^Review (and issue|changes)$/);
}

async function saveAsNextVersion() {
  await screen.findByText(/^Your earlier attempt reached the patient/);
  await pressButton('Save changes');
  await screen.findByText('Saved as a new version');
}

test('does not report a prescription as its own duplicate', async () => {
  await reviewRepeatedPrescription();
  await submitWithTimeout('Issue prescription', { isDelivered: true });

  await changeNotes('Review in a month.');
  await act(() => invalidateRecordTypes(['medication']));

  await screen.findByText(SAFETY_DISCLAIMER);
  expect(screen.queryAllByText('Duplicate metformin')).toHaveLength(0);
});

test('an unchanged retry issues one prescription', async () => {
  const listIssued = await reviewRepeatedPrescription();
  await submitWithTimeout('Issue prescription', { isDelivered: true });

  await pressButton('Issue prescription');

  await screen.findByText('Prescription issued');
  expect(await listIssued()).toMatchObject([{ version: 1 }]);
});

test('a changed override reason becomes the next version of the issued prescription', async () => {
  const allergies = [{ substance: 'Metformin', reaction: 'Rash', severity: 'mild' }];
  const listIssued = await reviewRepeatedPrescription({
    patientDetails: { allergies },
    overrideReason: 'No alternative',
  });
  await pressButton('Tolerated before');
  await submitWithTimeout('Issue prescription', { isDelivered: true });

  await pressButton('Will monitor');
  await pressButton('Issue prescription');
  await saveAsNextVersion();

  expect(await listIssued()).toMatchObject([
    { version: 2, safetyOverride: { reason: 'Will monitor' } },
  ]);
});

test('finds the issued prescription after several different attempts', async () => {
  const listIssued = await reviewRepeatedPrescription();
  await submitWithTimeout('Issue prescription', { isDelivered: true });
  await changeNotes('Review in a week.');
  await submitWithTimeout('Issue prescription', { isDelivered: false });

  await changeNotes('Review in a month.');
  await pressButton('Issue prescription');
  await saveAsNextVersion();

  expect(await listIssued()).toMatchObject([{ version: 2, notes: 'Review in a month.' }]);
});

test('issues the changed prescription when the earlier attempt never arrived', async () => {
  const listIssued = await reviewRepeatedPrescription();
  await submitWithTimeout('Issue prescription', { isDelivered: false });

  await changeNotes('Review in a month.');
  await pressButton('Issue prescription');

  await screen.findByText('Prescription issued');
  expect(await listIssued()).toMatchObject([{ version: 1, notes: 'Review in a month.' }]);
});

test('an edit whose reply was lost can be undone in the same editor', async () => {
  const { doctor, prescription } = await createPrescribedPatient(api, { notes: 'Walk daily.' });
  const { id: prescriptionId, patientId } = prescription;
  await renderApp(doctor);
  await openScreen(ROUTES.PRESCRIPTION_EDITOR, { patientId, prescriptionId });
  await fillField('Notes', 'Rest for a week.');
  await pressButton('Review changes');
  await submitWithTimeout('Save changes', { isDelivered: true });

  await changeNotes('Walk daily.');
  await pressButton('Save changes');
  await saveAsNextVersion();

  expect(await doctor.get(`/prescriptions/${prescriptionId}`)).toMatchObject({
    version: 3,
    notes: 'Walk daily.',
  });
});
