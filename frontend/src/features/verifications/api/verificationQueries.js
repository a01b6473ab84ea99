import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { removeListedRecords, storeRecord } from '@/services/recordCache';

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
    onSuccess: (verification) => storeRecord('/me/verification', verification),
  });
}

export function usePendingVerificationsQuery() {
  return useApiListQuery({ path: '/verifications', recordTypes: RECORD_TYPES });
}

export function usePendingVerificationCount() {
  return usePendingVerificationsQuery().data?.totalCount ?? 0;
}

export function useVerificationReviewQuery(userId) {
  // Not cached: a resubmission would open with the rejected document.
  return useApiQuery({ path: `/verifications/${userId}`, recordTypes: RECORD_TYPES, gcTime: 0 });
}

/** `version` is that of the submission that the admin sees. */
export function useDecideVerificationMutation(userId, version, onDecided) {
  return useApiMutation({
    /** @param {{ decision: 'approve' | 'reject', reason?: string }} request */
    buildRequest: ({ decision, reason }) => ({
      method: 'post',
      url: `/verifications/${userId}/${decision}`,
      data: { version, reason },
    }),
    recordTypes: RECORD_TYPES,
    onSuccess(_, { decision }) {
      removeListedRecords('/verifications', ({ id }) => id === userId);
      onDecided(decision);
    },
  });
}
