import { useApiQuery } from '@/services/apiHooks';

export function useAllergySummaryQuery(patientId) {
  return useApiQuery({
    path: `/patients/${patientId}/allergy-summary`,
    recordTypes: ['allergy'],
    meta: { offlineRoles: ['patient'] },
  });
}
