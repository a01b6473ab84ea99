import { buildQueryOptions, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { queryClient } from '@/services/queryClient';

function getSummaryOptions(patientId) {
  return {
    path: `/patients/${patientId}/allergy-summary`,
    recordTypes: ['allergy'],
    meta: { offlineRoles: ['patient'] },
  };
}

export function useAllergySummaryQuery(patientId) {
  return useApiQuery(getSummaryOptions(patientId));
}

export function useAllergyDeclarationMutation(patientId) {
  const options = getSummaryOptions(patientId);
  return useApiMutation({
    buildRequest: (hasNoKnownAllergies) => ({
      method: 'put',
      url: options.path,
      data: { hasNoKnownAllergies },
    }),
    recordTypes: options.recordTypes,
    // Otherwise the tap appears to have had no effect until the refetch ends.
    onSuccess: (_, hasNoKnownAllergies) =>
      queryClient.setQueryData(
        buildQueryOptions(options).queryKey,
        (summary) => summary && { ...summary, hasNoKnownAllergies },
      ),
  });
}
