import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { removeListedRecords, storeRecord } from '@/services/recordCache';

const OWN_REQUEST_PATH = '/me/deletion-request';
const RECORD_TYPES = ['deletion_request'];
const SETTLEMENT_POLL_INTERVAL_MS = 3000;

export function useOwnDeletionRequestQuery() {
  return useApiQuery({ path: OWN_REQUEST_PATH, recordTypes: RECORD_TYPES });
}

export function useRequestDeletionMutation() {
  return useApiMutation({
    buildRequest: () => ({ method: 'post', url: '/deletion-requests' }),
    recordTypes: RECORD_TYPES,
    onSuccess: (request) => storeRecord(OWN_REQUEST_PATH, { request }),
  });
}

export function useWithdrawDeletionMutation() {
  return useApiMutation({
    buildRequest: (requestId) => ({ method: 'delete', url: `/deletion-requests/${requestId}` }),
    recordTypes: RECORD_TYPES,
    onSuccess: () => storeRecord(OWN_REQUEST_PATH, { request: null }),
  });
}

export function useDeletionQueueQuery() {
  return useApiListQuery({
    path: '/deletion-requests',
    recordTypes: [...RECORD_TYPES, 'appointment'],
    // A finished refund sends no live update to admins.
    refetchInterval: ({ state }) =>
      state.data?.pages.some(({ items }) => items.some((item) => item.openPaymentCount > 0))
        ? SETTLEMENT_POLL_INTERVAL_MS
        : false,
  });
}

export function useProcessDeletionMutation() {
  return useApiMutation({
    /** @param {{ requestId: string, action: 'settle' | 'complete' }} step */
    buildRequest: ({ requestId, action }) => ({
      method: 'post',
      url: `/deletion-requests/${requestId}/${action}`,
    }),
    recordTypes: [...RECORD_TYPES, 'user'],
    onSuccess(_, { requestId, action }) {
      if (action === 'complete') {
        removeListedRecords('/deletion-requests', ({ id }) => id === requestId);
      }
    },
  });
}
