import { useApiListQuery } from '@/services/apiHooks';

export function useFamilyHistoryQuery(patientId) {
  return useApiListQuery({
    path: `/patients/${patientId}/family-history`,
    recordTypes: ['family_history'],
    meta: { offlineRoles: ['patient'] },
  });
}
