import { useApiListQuery, useApiQuery } from '@/services/apiHooks';
import { invalidateRecordTypes } from '@/services/queryClient';
import { updateCachedRecord } from '@/services/recordCache';

const SHARED_OPTIONS = { recordTypes: ['vital'], meta: { offlineRoles: ['patient'] } };

export function useLatestVitalsQuery(patientId) {
  return useApiQuery({ path: `/patients/${patientId}/vitals/latest`, ...SHARED_OPTIONS });
}

/** Shows a saved `vital`, and any urgent-care notice for it, without waiting for the refetch. */
export function storeLatestVital(vital) {
  updateCachedRecord(`/patients/${vital.patientId}/vitals/latest`, (latest) => {
    const previous = latest.items.find(({ type }) => type === vital.type);
    if (previous && new Date(previous.takenAt) > new Date(vital.takenAt)) return latest;
    return { ...latest, items: [...latest.items.filter((item) => item !== previous), vital] };
  });
}

export function useVitalsQuery(patientId, type, limit) {
  return useApiListQuery({
    path: `/patients/${patientId}/vitals`,
    params: { type, limit },
    ...SHARED_OPTIONS,
  });
}

export function useVitalTrendQuery(patientId, type, period) {
  return useApiQuery({
    path: `/patients/${patientId}/vitals/trend`,
    params: { type, period },
    ...SHARED_OPTIONS,
  });
}

export function refetchVitals() {
  return invalidateRecordTypes(SHARED_OPTIONS.recordTypes);
}
