import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

// Suspending or deleting a user also takes their submission out of the queue.
const RECORD_TYPES = ['verification', 'user'];

export function useOwnVerificationQuery() {
  return useApiQuery({ path: '/me/verification', recordTypes: RECORD_TYPES });
}

export function useSubmitVerificationMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').SubmitVerificationRequest} licence */
    buildRequest: (licence) => ({ method: 'put', url: '/me/verification', data: licence }),
    recordTypes: RECORD_TYPES,
  });
}

export function usePendingVerificationsQuery() {
  return useApiListQuery({ path: '/verifications', recordTypes: RECORD_TYPES });
}

export function usePendingVerificationCount() {
  return usePendingVerificationsQuery().data?.totalCount ?? 0;
}

export function useVerificationReviewQuery(userId) {
  return useApiQuery({ path: `/verifications/${userId}`, recordTypes: RECORD_TYPES });
}

/** @param {'approve' | 'reject'} decision */
export function useDecideVerificationMutation(userId, decision, onSuccess) {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'post', url: `/verifications/${userId}/${decision}`, data }),
    recordTypes: RECORD_TYPES,
    onSuccess,
  });
}
