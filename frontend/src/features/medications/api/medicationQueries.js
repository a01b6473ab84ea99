import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

const recordTypes = ['medication'];
const meta = { offlineRoles: ['patient'] };

const getListPath = (patientId) => `/patients/${patientId}/medications`;
const getPath = ({ patientId, id }) => `${getListPath(patientId)}/${id}`;

/** @param {{ status?: import('@/services/apiTypes').MedicationStatus, limit?: number }} [params] */
export function useMedicationsQuery(patientId, params) {
  return useApiListQuery({ path: getListPath(patientId), params, recordTypes, meta });
}

export function useMedicationQuery(patientId, medicationId) {
  return useApiQuery({ path: getPath({ patientId, id: medicationId }), recordTypes, meta });
}

/** Creates a medication when `medicationId` is absent. */
export function useSaveMedicationMutation(patientId, medicationId) {
  return useApiMutation({
    buildRequest: (data) =>
      medicationId
        ? { method: 'patch', url: getPath({ patientId, id: medicationId }), data }
        : { method: 'post', url: getListPath(patientId), data },
    recordTypes,
  });
}

export function useDeleteMedicationMutation(medication, options) {
  return useApiMutation({
    buildRequest: () => ({ method: 'delete', url: getPath(medication) }),
    recordTypes,
    ...options,
  });
}

export function useSetReminderTimesMutation(medication, options) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').ReminderTimes} data */
    buildRequest: (data) => ({ method: 'put', url: `${getPath(medication)}/reminder-times`, data }),
    recordTypes,
    ...options,
  });
}

export function useStopMedicationMutation(medication, options) {
  return useApiMutation({
    buildRequest: () => ({ method: 'post', url: `${getPath(medication)}/stop` }),
    recordTypes,
    ...options,
  });
}

export function useResumeMedicationMutation(medication, options) {
  return useApiMutation({
    buildRequest: () => ({ method: 'post', url: `${getPath(medication)}/resume` }),
    recordTypes,
    ...options,
  });
}
