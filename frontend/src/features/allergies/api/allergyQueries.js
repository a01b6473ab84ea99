import { useApiMutation, useApiQuery } from '@/services/apiHooks';
import { useCurrentUser } from '@/services/currentUser';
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
  const user = useCurrentUser();
  return useApiMutation({
    buildRequest: (hasNoKnownAllergies) => ({
      method: 'put',
      url: path,
      data: { hasNoKnownAllergies },
    }),
    recordTypes: ['allergy'],
    onSuccess: (_, hasNoKnownAllergies) =>
      updateCachedRecord(path, (summary) => ({
        ...summary,
        hasNoKnownAllergies,
        declarationAuthorId: hasNoKnownAllergies ? user.id : null,
      })),
  });
}
