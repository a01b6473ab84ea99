import { useIsFocused } from '@react-navigation/native';

import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

const OVERVIEW_POLL_INTERVAL_MS = 60_000;
const FAILING_JOBS_POLL_INTERVAL_MS = 5000;

/** For data that changes without a live update. A screen that is not in front stops polling. */
export function usePollingOptions(intervalMs) {
  return { subscribed: useIsFocused(), staleTime: 0, refetchInterval: intervalMs };
}

export function useMetricsQuery(dayCount) {
  return useApiQuery({
    path: '/platform-metrics',
    params: { dayCount },
    recordTypes: [],
    ...usePollingOptions(OVERVIEW_POLL_INTERVAL_MS),
  });
}

export function useAttentionSummaryQuery() {
  return useApiQuery({
    path: '/attention-summary',
    recordTypes: ['verification', 'user', 'deletion_request', 'appointment', 'job'],
    ...usePollingOptions(OVERVIEW_POLL_INTERVAL_MS),
  });
}

export function useFailingJobsQuery() {
  return useApiListQuery({
    path: '/failing-jobs',
    recordTypes: ['job'],
    ...usePollingOptions(FAILING_JOBS_POLL_INTERVAL_MS),
  });
}

export function useRetryJobMutation() {
  return useApiMutation({
    buildRequest: (jobId) => ({ method: 'post', url: `/failing-jobs/${jobId}/retry` }),
    recordTypes: ['job'],
  });
}

export function useAppointmentReportsQuery() {
  return useApiListQuery({ path: '/admin/appointment-reports', recordTypes: ['appointment'] });
}

export function useResolveReportMutation() {
  return useApiMutation({
    /** @param {{ appointmentId: string, action: 'refund' | 'dismiss', reason: string }} resolution */
    buildRequest: ({ appointmentId, action, reason }) => ({
      method: 'post',
      url: `/admin/appointment-reports/${appointmentId}/${action}`,
      data: { reason },
    }),
    recordTypes: ['appointment'],
  });
}
