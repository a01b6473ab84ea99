import { useApiListQuery, useApiQuery } from '@/services/apiHooks';

const QUERY_OPTIONS = { recordTypes: ['payment'], meta: { offlineRoles: ['patient'] } };

export function usePaymentsQuery() {
  return useApiListQuery({ path: '/payments', ...QUERY_OPTIONS });
}

export function usePaymentQuery(paymentId, options) {
  return useApiQuery({ path: `/payments/${paymentId}`, ...QUERY_OPTIONS, ...options });
}
