import { apiClient } from '@/services/apiClient';

/**
 * Never cached: it is also the server's decision on whether the user may join now.
 * @returns {Promise<import('@/services/apiTypes').CallConfiguration>}
 */
export async function fetchCallConfiguration(appointmentId) {
  return (await apiClient.get(`/appointments/${appointmentId}/call`)).data;
}
