import { useApiMutation, useApiQuery } from '@/services/apiHooks';

export function useVisitNoteQuery(appointmentId) {
  return useApiQuery({
    path: `/appointments/${appointmentId}/note`,
    recordTypes: ['visit_note'],
    meta: { offlineRoles: ['patient'] },
  });
}

export function useSaveVisitNoteMutation(appointmentId) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').VisitNote} note */
    buildRequest: (note) => ({
      method: 'put',
      url: `/appointments/${appointmentId}/note`,
      data: note,
    }),
    recordTypes: ['visit_note'],
  });
}
