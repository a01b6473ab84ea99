import { useApiMutation, useApiQuery } from '@/services/apiHooks';
import { updateCachedRecord } from '@/services/recordCache';

const getSummaryPath = (patientId) => `/patients/${patientId}/allergy-summary`;

export function useAllergySummaryQuery(patientId) {
  return useApiQuery({
    path: getSummaryPath(patientId),
    recordTypes: ['allergy'],
    meta: { offlineRoles: ['patient'] },
  });
}

export function useAllergyDeclarationMutation(patientId) {
  const path = getSummaryPath(patientId);
  return useApiMutation({
    buildRequest: (hasNoKnownAllergies) => ({
      method: 'put',
      url: path,
      data: { hasNoKnownAllergies },
    }),
    recordTypes: ['allergy'],
    onSuccess: (_, hasNoKnownAllergies) =>
      updateCachedRecord(path, (summary) => ({ ...summary, hasNoKnownAllergies })),
  });
}
