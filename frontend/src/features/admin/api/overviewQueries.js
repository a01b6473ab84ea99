import { useApiQuery } from '@/services/apiHooks';

import { usePollingOptions } from './usePollingOptions';

const meta = { offlineRoles: ['admin'] };

export function useMetricsQuery(dayCount) {
  return useApiQuery({
    path: '/platform-metrics',
    params: { dayCount },
    recordTypes: [],
    meta,
    ...usePollingOptions(),
  });
}

export function useAttentionSummaryQuery() {
  return useApiQuery({
    path: '/attention-summary',
    recordTypes: ['verification', 'user', 'deletion_request', 'appointment', 'job'],
    meta,
    ...usePollingOptions(),
  });
}
