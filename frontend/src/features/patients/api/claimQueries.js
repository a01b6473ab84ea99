import { useApiMutation } from '@/services/apiHooks';

export function useIssueClaimCodeMutation(patientId) {
  return useApiMutation({
    buildRequest: () => ({ method: 'put', url: `/patients/${patientId}/claim-code` }),
  });
}

export function usePreviewClaimMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').ClaimRequest} claim */
    buildRequest: (claim) => ({ method: 'post', url: '/claims/preview', data: claim }),
    hasInlineError: true,
  });
}

export function useClaimPatientMutation(onSuccess) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').ClaimRequest} claim */
    buildRequest: (claim) => ({ method: 'post', url: '/claims', data: claim }),
    onSuccess,
  });
}
