import { create } from 'zustand';

import { useCurrentUser } from './currentUser';
import { registerLocalDataCleaner } from './session';

const useSelection = create(() => ({ patientId: null }));

/** Null selects the account holder. */
export function selectActivePatient(patientId) {
  useSelection.setState({ patientId });
}

/** The family profile that a patient account is looking at. */
export function useActivePatientId() {
  const user = useCurrentUser();
  return useSelection((selection) => selection.patientId) ?? user.patientId;
}

registerLocalDataCleaner(() => selectActivePatient(null));
