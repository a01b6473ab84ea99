import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

const recordTypes = ['order'];
const listMeta = { offlineRoles: ['patient', 'pharmacist'] };

/** Without a `status`, a patient gets every order and a pharmacist gets the open ones. */
export function useOrdersQuery(status) {
  return useApiListQuery({ path: '/orders', params: { status }, recordTypes, meta: listMeta });
}

export function useOrderCountsQuery() {
  return useApiQuery({ path: '/order-counts', recordTypes, meta: listMeta });
}

export function useOrderQuery(orderId) {
  return useApiQuery({
    path: `/orders/${orderId}`,
    recordTypes: ['order', 'prescription', 'allergy'],
    meta: { offlineRoles: ['patient'] },
  });
}

export function useCreateOrderMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').CreateOrderRequest} data */
    buildRequest: (data) => ({ method: 'post', url: '/orders', data }),
    recordTypes: ['order', 'prescription'],
  });
}

export function useUpdateOrderMutation(orderId) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').OrderQuote} data */
    buildRequest: (data) => ({ method: 'patch', url: `/orders/${orderId}`, data }),
    recordTypes,
  });
}

/** @param {'advance' | 'reject' | 'acknowledge' | 'cancel'} transition */
export function useOrderTransitionMutation(orderId, transition, options) {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'post', url: `/orders/${orderId}/${transition}`, data }),
    recordTypes,
    ...options,
  });
}
