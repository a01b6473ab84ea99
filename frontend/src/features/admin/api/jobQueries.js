import { useApiListQuery, useApiMutation } from '@/services/apiHooks';

import { usePollingOptions } from './usePollingOptions';

const POLL_INTERVAL_MS = 5000;

export function useFailingJobsQuery() {
  return useApiListQuery({
    path: '/failing-jobs',
    recordTypes: ['job'],
    ...usePollingOptions(POLL_INTERVAL_MS),
  });
}

export function useRetryJobMutation() {
  return useApiMutation({
    buildRequest: (jobId) => ({ method: 'post', url: `/failing-jobs/${jobId}/retry` }),
    recordTypes: ['job'],
  });
}
