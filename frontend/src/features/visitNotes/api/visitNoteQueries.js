import { useApiMutation, useApiQuery } from '@/services/apiHooks';
import { storeRecord } from '@/services/recordCache';

export function useVisitNoteQuery(appointmentId) {
  return useApiQuery({
    path: `/appointments/${appointmentId}/note`,
    recordTypes: ['visit_note'],
    meta: { offlineRoles: ['patient'] },
  });
}

export function useSaveVisitNoteMutation(appointmentId) {
  const url = `/appointments/${appointmentId}/note`;
  return useApiMutation({
    /** @param {import('@/services/apiTypes').VisitNote} note */
    buildRequest: (note) => ({ method: 'put', url, data: note }),
    recordTypes: ['visit_note'],
    onSuccess: (summary) => storeRecord(url, summary),
  });
}
