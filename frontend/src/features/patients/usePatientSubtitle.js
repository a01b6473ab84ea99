import { getVisibleData } from '@/components';

import { usePatientQuery } from './api/patientQueries';

/** The name for a screen's header, unless the record is the user's own. */
export function usePatientSubtitle(patientId) {
  const patient = getVisibleData(usePatientQuery(patientId));
  return patient?.isAccountHolder ? undefined : patient?.name;
}
