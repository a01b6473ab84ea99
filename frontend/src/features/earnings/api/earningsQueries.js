import { useApiListQuery, useApiQuery } from '@/services/apiHooks';

const RECORD_TYPES = ['appointment', 'payment'];

/** @param {{ period: 'week' | 'month' | 'year', date?: string }} params `date` is any date in it. */
export function useEarningsQuery(params) {
  return useApiQuery({
    path: '/earnings',
    params,
    recordTypes: RECORD_TYPES,
    meta: { offlineRoles: ['doctor'] },
  });
}

export function usePaidConsultationsQuery(params) {
  return useApiListQuery({ path: '/earnings/consultations', params, recordTypes: RECORD_TYPES });
}
