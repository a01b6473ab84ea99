import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

const QUERY_OPTIONS = {
  recordTypes: ['appointment', 'patient'],
  meta: { offlineRoles: ['patient', 'doctor'] },
};
const CHANGED_RECORD_TYPES = ['appointment', 'payment'];

/**
 * @param {{ scope: 'upcoming' | 'confirmed' | 'home_requests' | 'today' | 'past',
 *   patientId?: string, limit?: number }} params
 */
export function useAppointmentsQuery(params) {
  return useApiListQuery({ path: '/appointments', params, ...QUERY_OPTIONS });
}

export function useAppointmentQuery(appointmentId) {
  return useApiQuery({ path: `/appointments/${appointmentId}`, ...QUERY_OPTIONS });
}

export function useCreateAppointmentMutation(options) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').CreateAppointmentRequest} booking */
    buildRequest: (booking) => ({ method: 'post', url: '/appointments', data: booking }),
    recordTypes: CHANGED_RECORD_TYPES,
    ...options,
  });
}

/** @param {'cancel' | 'reschedule' | 'complete' | 'no-show' | 'report' | 'payments'} action */
export function useAppointmentActionMutation(appointmentId, action, { params, ...options }) {
  return useApiMutation({
    buildRequest: (data) => ({
      method: 'post',
      url: `/appointments/${appointmentId}/${action}`,
      params,
      data,
    }),
    recordTypes: CHANGED_RECORD_TYPES,
    ...options,
  });
}
