import { keepPreviousData } from '@tanstack/react-query';

import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { useCurrentUser } from '@/services/currentUser';
import { storeRecord } from '@/services/recordCache';

const CHANGED_RECORD_TYPES = ['prescription', 'medication'];
const meta = { offlineRoles: ['patient'] };

const getListPath = (patientId) => `/patients/${patientId}/prescriptions`;
const getPath = (prescriptionId) => `/prescriptions/${prescriptionId}`;

/** @param {{ appointmentId?: string, doctorId?: string, limit?: number }} [params] */
export function usePrescriptionsQuery(patientId, params) {
  return useApiListQuery({
    path: getListPath(patientId),
    params,
    recordTypes: ['prescription', 'order'],
    meta,
  });
}

/** `data` is the signed-in doctor's latest prescription, or null when it has nothing to repeat. */
export function useRepeatablePrescriptionQuery(patientId) {
  return useApiQuery({
    path: getListPath(patientId),
    params: { doctorId: useCurrentUser().id, limit: 1 },
    recordTypes: ['prescription'],
    select: ({ items: [latest] }) =>
      latest?.items.some((item) => !item.discontinuedAt) ? latest : null,
  });
}

/** The latest version when `version` is undefined. */
export function usePrescriptionQuery(prescriptionId, version) {
  return useApiQuery({
    path: getPath(prescriptionId),
    params: { version },
    recordTypes: ['prescription', 'order', 'allergy', 'patient'],
    meta,
    enabled: Boolean(prescriptionId),
  });
}

/**
 * While `isFrozen`, a loaded result is not refetched. Another `body` is still checked.
 * @param {import('@/services/apiTypes').SafetyCheckRequest} body
 */
export function useSafetyCheckQuery(patientId, body, { isFrozen }) {
  const hasDrugName = body.items.some((item) => item.drug !== '');
  return useApiQuery({
    path: `/patients/${patientId}/safety-checks`,
    body,
    recordTypes: ['allergy', 'medication'],
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled: ({ state }) => hasDrugName && !(isFrozen && state.data),
  });
}

/** Issues a prescription when `prescriptionId` is undefined. */
export function useSavePrescriptionMutation(patientId, prescriptionId) {
  return useApiMutation({
    buildRequest: ({ body, idempotencyKey }) => ({
      method: prescriptionId ? 'patch' : 'post',
      url: prescriptionId ? getPath(prescriptionId) : getListPath(patientId),
      data: body,
      headers: { 'Idempotency-Key': idempotencyKey },
    }),
    recordTypes: CHANGED_RECORD_TYPES,
    hasInlineError: true,
    onSuccess: (prescription) => storeRecord(getPath(prescription.id), prescription),
  });
}

export function useDiscontinueItemMutation(prescriptionId, { onSuccess }) {
  return useApiMutation({
    buildRequest: (itemId) => ({
      method: 'post',
      url: `${getPath(prescriptionId)}/discontinue`,
      data: { itemId },
    }),
    recordTypes: CHANGED_RECORD_TYPES,
    onSuccess(prescription) {
      storeRecord(getPath(prescriptionId), prescription);
      onSuccess();
    },
  });
}

export function useDeletePrescriptionMutation(prescriptionId, options) {
  return useApiMutation({
    buildRequest: () => ({ method: 'delete', url: getPath(prescriptionId) }),
    recordTypes: CHANGED_RECORD_TYPES,
    ...options,
  });
}
