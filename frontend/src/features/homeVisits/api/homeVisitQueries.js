import { useApiMutation } from '@/services/apiHooks';

export function useRequestHomeVisitMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').CreateHomeVisitRequest} request */
    buildRequest: (request) => ({ method: 'post', url: '/home-visits', data: request }),
    recordTypes: ['appointment'],
  });
}

/** @param {'accept' | 'decline'} answer */
export function useAnswerHomeVisitMutation(appointmentId, answer, options) {
  return useApiMutation({
    buildRequest: (data) => ({
      method: 'post',
      url: `/home-visits/${appointmentId}/${answer}`,
      data,
    }),
    recordTypes: ['appointment'],
    ...options,
  });
}
