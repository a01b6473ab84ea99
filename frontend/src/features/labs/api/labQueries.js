import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

const recordTypes = ['lab_order'];
const meta = { offlineRoles: ['patient'] };

export function useLabOrdersQuery(patientId, status) {
  const params = status ? { status } : {};
  return useApiListQuery({ path: `/patients/${patientId}/lab-orders`, params, recordTypes, meta });
}

export function useLabOrderQuery(labOrderId, options) {
  return useApiQuery({ path: `/lab-orders/${labOrderId}`, recordTypes, meta, ...options });
}

export function useCreateLabOrderMutation(patientId) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').NewLabOrder} order */
    buildRequest: (order) => ({
      method: 'post',
      url: `/patients/${patientId}/lab-orders`,
      data: order,
    }),
    recordTypes,
  });
}

/** Without `labOrderId` it creates a result that no doctor ordered. */
export function useSaveLabResultMutation(patientId, labOrderId) {
  const target = labOrderId
    ? { method: 'put', url: `/lab-orders/${labOrderId}/result` }
    : { method: 'post', url: `/patients/${patientId}/lab-results` };
  return useApiMutation({
    /** @param {import('@/services/apiTypes').NewLabResult} result */
    buildRequest: (result) => ({ ...target, data: result }),
    recordTypes,
  });
}

export function useMarkSampleTakenMutation(labOrderId, onSuccess) {
  return useApiMutation({
    buildRequest: () => ({ method: 'post', url: `/lab-orders/${labOrderId}/mark-sample-taken` }),
    recordTypes,
    onSuccess,
  });
}

export function useDeleteLabOrderMutation(labOrderId) {
  return useApiMutation({
    buildRequest: () => ({ method: 'delete', url: `/lab-orders/${labOrderId}` }),
    recordTypes,
  });
}
