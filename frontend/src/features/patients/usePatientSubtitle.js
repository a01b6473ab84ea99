import { getVisibleData } from '@/components';
import { useCurrentUser } from '@/services/currentUser';

import { usePatientQuery } from './api/patientQueries';

/** The name for a screen's header, unless the record is the user's own. */
export function usePatientSubtitle(patientId) {
  const patient = getVisibleData(usePatientQuery(patientId));
  return patientId === useCurrentUser().patientId ? undefined : patient?.name;
}
