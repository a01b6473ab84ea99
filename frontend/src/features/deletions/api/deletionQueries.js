import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

const recordTypes = ['deletion_request'];
const SETTLEMENT_POLL_INTERVAL_MS = 3000;

export function useOwnDeletionRequestQuery() {
  return useApiQuery({ path: '/me/deletion-request', recordTypes });
}

export function useRequestDeletionMutation() {
  return useApiMutation({
    buildRequest: () => ({ method: 'post', url: '/deletion-requests' }),
    recordTypes,
  });
}

export function useWithdrawDeletionMutation() {
  return useApiMutation({
    buildRequest: (requestId) => ({ method: 'delete', url: `/deletion-requests/${requestId}` }),
    recordTypes,
  });
}

export function useDeletionQueueQuery() {
  return useApiListQuery({
    path: '/deletion-requests',
    recordTypes,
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
    recordTypes: [...recordTypes, 'user'],
  });
}
