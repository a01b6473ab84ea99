import { useApiMutation, useApiQuery } from '@/services/apiHooks';
import { updateCachedRecord } from '@/services/recordCache';
import { getToday } from '@/utils/dates';

import { setDoseStatus } from '../doseLog';

const recordTypes = ['dose', 'medication'];
const NEW_DAY_REFETCH_INTERVAL_MS = 5000;

const getPath = (patientId) => `/patients/${patientId}/doses`;

/** The last `dayCount` days. It is refetched whenever it is shown, and after midnight. */
export function useDoseLogQuery(patientId, dayCount) {
  return useApiQuery({
    path: getPath(patientId),
    params: { dayCount },
    recordTypes,
    meta: { offlineRoles: ['patient'] },
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.toDate < getToday() && NEW_DAY_REFETCH_INTERVAL_MS,
  });
}

/** Includes yesterday, whose last doses can still be marked after midnight. */
export function useTodaysDosesQuery(patientId) {
  return useDoseLogQuery(patientId, 2);
}

/** A null `status` deletes the record. */
export function useRecordDoseMutation(patientId, dose, { onSuccess }) {
  const { medicationId, date, slot } = dose;
  return useApiMutation({
    buildRequest: (status) => ({
      method: 'put',
      url: getPath(patientId),
      data: { medicationId, date, slot, status },
    }),
    recordTypes: ['dose'],
    onSuccess(_, status) {
      updateCachedRecord(getPath(patientId), (log) => setDoseStatus(log, dose, status));
      onSuccess();
    },
  });
}
