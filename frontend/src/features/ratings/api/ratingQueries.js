import { useApiMutation, useApiQuery } from '@/services/apiHooks';
import { storeRecord } from '@/services/recordCache';

export function useRatingQuery(appointmentId) {
  return useApiQuery({
    path: `/appointments/${appointmentId}/rating`,
    recordTypes: ['appointment'],
  });
}

export function useRatingDistributionQuery(doctorId) {
  return useApiQuery({ path: `/doctors/${doctorId}/ratings`, recordTypes: ['doctor'] });
}

export function useCreateRatingMutation(appointmentId) {
  const url = `/appointments/${appointmentId}/rating`;
  return useApiMutation({
    buildRequest: (stars) => ({ method: 'post', url, data: { stars } }),
    recordTypes: ['doctor', 'appointment'],
    onSuccess: (rating) => storeRecord(url, rating),
  });
}
