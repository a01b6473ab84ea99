import { useApiMutation } from '@/services/apiHooks';

import { toCreatePatientRequest } from '../draft';

export function useCreatePatientMutation(onSuccess) {
  return useApiMutation({
    buildRequest: (draft) => ({
      method: 'post',
      url: '/patients',
      data: toCreatePatientRequest(draft),
      headers: { 'Idempotency-Key': draft.idempotencyKey },
    }),
    recordTypes: ['patient'],
    hasInlineError: true,
    onSuccess,
  });
}

/** Searches only the signed-in doctor's own patients. */
export function useFindDuplicatesMutation() {
  return useApiMutation({
    buildRequest: ({ name, dob, sex }) => ({
      method: 'post',
      url: '/patient-searches',
      data: { name, dob, sex },
    }),
  });
}
