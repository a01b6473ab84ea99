import { useApiQuery } from '@/services/apiHooks';

import { usePollingOptions } from './usePollingOptions';

export function useMetricsQuery(dayCount) {
  return useApiQuery({
    path: '/platform-metrics',
    params: { dayCount },
    recordTypes: [],
    ...usePollingOptions(),
  });
}

export function useAttentionSummaryQuery() {
  return useApiQuery({
    path: '/attention-summary',
    recordTypes: ['verification', 'user', 'deletion_request', 'appointment', 'job'],
    ...usePollingOptions(),
  });
}
