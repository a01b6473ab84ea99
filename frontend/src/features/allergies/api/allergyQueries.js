import { useApiMutation, useApiQuery } from '@/services/apiHooks';

export function useAllergySummaryQuery(patientId) {
  return useApiQuery({
    path: `/patients/${patientId}/allergy-summary`,
    recordTypes: ['allergy'],
    meta: { offlineRoles: ['patient'] },
  });
}

export function useAllergyDeclarationMutation(patientId) {
  return useApiMutation({
    buildRequest: (hasNoKnownAllergies) => ({
      method: 'PUT',
      url: `/patients/${patientId}/allergy-summary`,
      data: { hasNoKnownAllergies },
    }),
    recordTypes: ['allergy'],
  });
}
