import { useApiMutation, useApiQuery } from '@/services/apiHooks';
import { getToday } from '@/utils/dates';

const recordTypes = ['dose', 'medication'];
const NEW_DAY_REFETCH_INTERVAL_MS = 5000;

/** The last `dayCount` days. It is refetched whenever it is shown, and after midnight. */
export function useDoseLogQuery(patientId, dayCount) {
  return useApiQuery({
    path: `/patients/${patientId}/doses`,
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
export function useRecordDoseMutation(patientId, { medicationId, date, slot }, options) {
  return useApiMutation({
    buildRequest: (status) => ({
      method: 'put',
      url: `/patients/${patientId}/doses`,
      data: { medicationId, date, slot, status },
    }),
    recordTypes: ['dose'],
    ...options,
  });
}
