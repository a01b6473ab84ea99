import { useApiMutation, useApiQuery } from '@/services/apiHooks';
import { storeRecord } from '@/services/recordCache';

export function useAppVersionQuery(options) {
  return useApiQuery({ path: '/app-version', recordTypes: ['app_version'], ...options });
}

export function useUpdateAppVersionMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').AppVersion} version */
    buildRequest: (version) => ({ method: 'put', url: '/app-version', data: version }),
    recordTypes: ['app_version'],
    onSuccess: (version) => storeRecord('/app-version', version),
  });
}
