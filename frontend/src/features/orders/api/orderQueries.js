import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { updateCachedRecord } from '@/services/recordCache';

const recordTypes = ['order'];
const listMeta = { offlineRoles: ['patient', 'pharmacist'] };

const getPath = (orderId) => `/orders/${orderId}`;

/** Without a `status`, a patient gets every order and a pharmacist gets the open ones. */
export function useOrdersQuery(status) {
  return useApiListQuery({ path: '/orders', params: { status }, recordTypes, meta: listMeta });
}

export function useOrderCountsQuery() {
  return useApiQuery({ path: '/order-counts', recordTypes, meta: listMeta });
}

export function useOrderQuery(orderId) {
  return useApiQuery({
    path: getPath(orderId),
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

/** The reply has no prescription, so it is applied only to a detail that shows the same version. */
function storeOrder(order) {
  updateCachedRecord(getPath(order.id), (detail) =>
    detail.prescriptionVersion === order.prescriptionVersion ? { ...detail, ...order } : detail,
  );
}

export function useUpdateOrderMutation(orderId) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').OrderQuote} data */
    buildRequest: (data) => ({ method: 'patch', url: getPath(orderId), data }),
    recordTypes,
    onSuccess: storeOrder,
  });
}

/** @param {'advance' | 'reject' | 'acknowledge' | 'cancel'} transition */
export function useOrderTransitionMutation(orderId, transition, { onSuccess } = {}) {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'post', url: `${getPath(orderId)}/${transition}`, data }),
    recordTypes,
    onSuccess(order) {
      storeOrder(order);
      onSuccess?.();
    },
  });
}
