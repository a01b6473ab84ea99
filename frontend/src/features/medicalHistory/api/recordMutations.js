import { useApiMutation } from '@/services/apiHooks';

/** Creates a record in a patient's collection or, given a `recordId`, updates it. */
export function useSaveRecordMutation({ collection, recordType }, patientId, recordId) {
  const url = `/patients/${patientId}/${collection}`;
  return useApiMutation({
    buildRequest: (data) =>
      recordId
        ? { method: 'PATCH', url: `${url}/${recordId}`, data }
        : { method: 'POST', url, data },
    recordTypes: [recordType],
  });
}

export function useDeleteRecordMutation({ collection, recordType }, patientId) {
  return useApiMutation({
    buildRequest: (recordId) => ({
      method: 'DELETE',
      url: `/patients/${patientId}/${collection}/${recordId}`,
    }),
    recordTypes: [recordType],
  });
}
