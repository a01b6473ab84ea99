import { useApiMutation } from '@/services/apiHooks';

/** Creates a record in a patient's collection or, given a `recordId`, updates it. */
export function useSaveRecordMutation({ collection, recordType, onSaved }, patientId, recordId) {
  const url = `/patients/${patientId}/${collection}`;
  return useApiMutation({
    buildRequest: (data) =>
      recordId
        ? { method: 'patch', url: `${url}/${recordId}`, data }
        : { method: 'post', url, data },
    recordTypes: [recordType],
    onSuccess: onSaved,
  });
}

export function useDeleteRecordMutation({ collection, recordType }, patientId, recordId) {
  return useApiMutation({
    buildRequest: () => ({
      method: 'delete',
      url: `/patients/${patientId}/${collection}/${recordId}`,
    }),
    recordTypes: [recordType],
  });
}
