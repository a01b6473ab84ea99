import { create } from 'zustand';

const usePatientIdsByPicker = create(() => ({}));

/** Returns the wizard's result to the `PatientPickerSheet` that opened it. */
export function reportAddedPatient(pickerId, patientId) {
  usePatientIdsByPicker.setState({ [pickerId]: patientId });
}

export function useAddedPatientId(pickerId) {
  return usePatientIdsByPicker((patientIds) => patientIds[pickerId]);
}
