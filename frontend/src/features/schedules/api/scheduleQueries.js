import { useQueries } from '@tanstack/react-query';

import {
  buildQueryOptions,
  useApiListQuery,
  useApiMutation,
  useApiQuery,
} from '@/services/apiHooks';
import { removeListedRecords, storeRecord } from '@/services/recordCache';
import { addDaysToDate, getToday, MINUTE_MS } from '@/utils/dates';

export const BOOKING_HORIZON_DAYS = 30;
const MAX_DOCTOR_IDS_PER_REQUEST = 20;
const OFFLINE_META = { offlineRoles: ['doctor'] };
// No live update announces another patient's booking, or that a slot has become too near.
const SLOT_QUERY_OPTIONS = { recordTypes: ['schedule', 'appointment'], refetchInterval: MINUTE_MS };

export function useOpenSlotsQuery(doctorId) {
  const fromDate = getToday();
  return useApiQuery({
    path: `/doctors/${doctorId}/open-slots`,
    params: { fromDate, toDate: addDaysToDate(fromDate, BOOKING_HORIZON_DAYS) },
    ...SLOT_QUERY_OPTIONS,
  });
}

function combineNextOpenSlots(results) {
  const items = results.flatMap((result) => result.data?.items ?? []);
  return Object.fromEntries(items.map(({ doctorId, slot }) => [doctorId, slot]));
}

/** Each doctor's next open slot by their id: null if they have none, undefined until it loads. */
export function useNextOpenSlots(doctorIds, mode) {
  const queries = [];
  for (let index = 0; index < doctorIds.length; index += MAX_DOCTOR_IDS_PER_REQUEST) {
    const batch = doctorIds.slice(index, index + MAX_DOCTOR_IDS_PER_REQUEST);
    const params = { doctorIds: batch.join(','), mode };
    queries.push(buildQueryOptions({ path: '/next-open-slots', params, ...SLOT_QUERY_OPTIONS }));
  }
  return useQueries({ queries, combine: combineNextOpenSlots });
}

export function useWeeklyHoursQuery() {
  return useApiQuery({ path: '/me/weekly-hours', recordTypes: ['schedule'], meta: OFFLINE_META });
}

export function useReplaceWeeklyHoursMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').WeeklyHours[]} items */
    buildRequest: (items) => ({ method: 'put', url: '/me/weekly-hours', data: { items } }),
    recordTypes: ['schedule'],
    // The next save sends the whole week, and can come before the refetch has finished.
    onSuccess: (_, items) => storeRecord('/me/weekly-hours', { items }),
  });
}

export function useBlockedDatesQuery() {
  return useApiListQuery({
    path: '/me/blocked-dates',
    recordTypes: ['schedule'],
    meta: OFFLINE_META,
  });
}

/** The appointments that blocking these dates would cancel. */
export function useBlockConflictsQuery({ fromDate, toDate }, isEnabled) {
  return useApiQuery({
    path: '/me/blocked-date-conflicts',
    params: { fromDate, toDate },
    recordTypes: ['appointment'],
    enabled: isEnabled,
    staleTime: 0,
  });
}

export function useBlockDatesMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').BlockDatesRequest} request */
    buildRequest: (request) => ({ method: 'post', url: '/me/blocked-dates', data: request }),
    recordTypes: ['schedule', 'appointment'],
  });
}

export function useUnblockDateMutation() {
  return useApiMutation({
    buildRequest: (date) => ({ method: 'delete', url: `/me/blocked-dates/${date}` }),
    recordTypes: ['schedule'],
    onSuccess: (_, date) => removeListedRecords('/me/blocked-dates', (item) => item.date === date),
  });
}
