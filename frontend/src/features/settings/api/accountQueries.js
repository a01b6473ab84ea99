import { useApiListQuery, useApiMutation } from '@/services/apiHooks';

const recordTypes = ['session'];

export function useChangePasswordMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').ChangePasswordRequest} passwords */
    buildRequest: (passwords) => ({ method: 'put', url: '/me/password', data: passwords }),
    recordTypes,
  });
}

export function useSessionsQuery() {
  return useApiListQuery({ path: '/me/sessions', recordTypes, staleTime: 0 });
}

/** Without a session id it ends every session but this phone's. */
export function useEndSessionsMutation() {
  return useApiMutation({
    buildRequest: (sessionId) => ({
      method: 'delete',
      url: sessionId ? `/me/sessions/${sessionId}` : '/me/sessions',
    }),
    recordTypes,
  });
}
