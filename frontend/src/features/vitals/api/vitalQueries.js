import { useApiListQuery, useApiQuery } from '@/services/apiHooks';
import { invalidateRecordTypes } from '@/services/queryClient';

const SHARED_OPTIONS = { recordTypes: ['vital'], meta: { offlineRoles: ['patient'] } };

export function useLatestVitalsQuery(patientId) {
  return useApiQuery({ path: `/patients/${patientId}/vitals/latest`, ...SHARED_OPTIONS });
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
