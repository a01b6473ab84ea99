import { useApiListQuery } from '@/services/apiHooks';

import { usePollingOptions } from './usePollingOptions';

/** @param {{ actorId?: string, action?: string, fromDate?: string, toDate?: string }} params */
export function useAuditEntriesQuery(params) {
  return useApiListQuery({
    path: '/audit-entries',
    params,
    recordTypes: ['audit_entry'],
    ...usePollingOptions(),
  });
}
