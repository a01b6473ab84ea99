import { useAppointmentMutation } from '@/features/appointments/api/appointmentQueries';

export function useRequestHomeVisitMutation() {
  return useAppointmentMutation({
    /** @param {import('@/services/apiTypes').CreateHomeVisitRequest} request */
    buildRequest: (request) => ({ method: 'post', url: '/home-visits', data: request }),
  });
}

/** @param {'accept' | 'decline'} answer */
export function useAnswerHomeVisitMutation(appointmentId, answer, options) {
  return useAppointmentMutation({
    buildRequest: (data) => ({
      method: 'post',
      url: `/home-visits/${appointmentId}/${answer}`,
      data,
    }),
    ...options,
  });
}
