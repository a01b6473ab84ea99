import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { findListedRecord, storeRecord, updateCachedRecord } from '@/services/recordCache';
import { getNow } from '@/utils/clock';

const recordTypes = ['medication'];
const meta = { offlineRoles: ['patient'] };

const getListPath = (patientId) => `/patients/${patientId}/medications`;
const getPath = ({ patientId, id }) => `${getListPath(patientId)}/${id}`;

/** @param {{ status?: import('@/services/apiTypes').MedicationStatus, limit?: number }} [params] */
export function useMedicationsQuery(patientId, params) {
  return useApiListQuery({ path: getListPath(patientId), params, recordTypes, meta });
}

export function useMedicationQuery(patientId, medicationId, options) {
  return useApiQuery({
    path: getPath({ patientId, id: medicationId }),
    placeholderData: () => findListedRecord(getListPath(patientId), medicationId),
    recordTypes,
    meta,
    ...options,
  });
}

/** Creates a medication when `medicationId` is absent. */
export function useSaveMedicationMutation(patientId, medicationId) {
  return useApiMutation({
    buildRequest: (data) =>
      medicationId
        ? { method: 'patch', url: getPath({ patientId, id: medicationId }), data }
        : { method: 'post', url: getListPath(patientId), data },
    recordTypes,
    onSuccess: (medication) => storeRecord(getPath(medication), medication),
  });
}

export function useDeleteMedicationMutation(patientId, medicationId) {
  return useApiMutation({
    buildRequest: () => ({ method: 'delete', url: getPath({ patientId, id: medicationId }) }),
    recordTypes,
  });
}

/** These requests have no reply body, so `buildChanges(data)` gives the fields that they set. */
function useUpdateMutation(medication, { method, action, buildChanges, onSuccess }) {
  const path = getPath(medication);
  return useApiMutation({
    buildRequest: (data) => ({ method, url: `${path}/${action}`, data }),
    recordTypes,
    onSuccess(_, data) {
      updateCachedRecord(path, (cached) => ({ ...cached, ...buildChanges(data) }));
      onSuccess();
    },
  });
}

export function useSetReminderTimesMutation(medication, { onSuccess }) {
  return useUpdateMutation(medication, {
    method: 'put',
    action: 'reminder-times',
    buildChanges: (reminderTimes) => ({ reminderTimes }),
    onSuccess,
  });
}

export function useStopMedicationMutation(medication, { onSuccess }) {
  return useUpdateMutation(medication, {
    method: 'post',
    action: 'stop',
    buildChanges: () => ({ status: 'stopped', patientStoppedAt: getNow().toISOString() }),
    onSuccess,
  });
}

export function useResumeMedicationMutation(medication, { onSuccess }) {
  return useUpdateMutation(medication, {
    method: 'post',
    action: 'resume',
    buildChanges: () => ({ patientStoppedAt: null }),
    onSuccess,
  });
}
