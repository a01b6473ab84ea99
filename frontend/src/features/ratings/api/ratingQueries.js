import { useApiMutation, useApiQuery } from '@/services/apiHooks';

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
  return useApiMutation({
    buildRequest: (stars) => ({
      method: 'post',
      url: `/appointments/${appointmentId}/rating`,
      data: { stars },
    }),
    recordTypes: ['appointment', 'doctor'],
  });
}
