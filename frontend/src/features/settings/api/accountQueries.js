import { useApiListQuery, useApiMutation } from '@/services/apiHooks';
import { removeListedRecords } from '@/services/recordCache';

const RECORD_TYPES = ['session'];

export function useChangePasswordMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').ChangePasswordRequest} passwords */
    buildRequest: (passwords) => ({ method: 'put', url: '/me/password', data: passwords }),
    recordTypes: RECORD_TYPES,
  });
}

export function useSessionsQuery() {
  return useApiListQuery({ path: '/me/sessions', recordTypes: RECORD_TYPES, staleTime: 0 });
}

/** Without a session id it ends every session but this phone's. */
export function useEndSessionsMutation() {
  return useApiMutation({
    buildRequest: (sessionId) => ({
      method: 'delete',
      url: sessionId ? `/me/sessions/${sessionId}` : '/me/sessions',
    }),
    recordTypes: RECORD_TYPES,
    onSuccess: (_, sessionId) =>
      removeListedRecords('/me/sessions', ({ id, isCurrent }) =>
        sessionId ? id === sessionId : !isCurrent,
      ),
  });
}
