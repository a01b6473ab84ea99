import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { findListedRecord, storeRecord } from '@/services/recordCache';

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
  return useApiQuery({
    path: `/appointments/${appointmentId}`,
    placeholderData: () => findListedRecord('/appointments', appointmentId),
    ...QUERY_OPTIONS,
  });
}

/** A `useApiMutation` whose reply is the appointment. */
export function useAppointmentMutation({ onSuccess, ...options }) {
  return useApiMutation({
    recordTypes: CHANGED_RECORD_TYPES,
    onSuccess(appointment) {
      storeRecord(`/appointments/${appointment.id}`, appointment);
      onSuccess?.();
    },
    ...options,
  });
}

export function useCreateAppointmentMutation() {
  return useAppointmentMutation({
    /** @param {import('@/services/apiTypes').CreateAppointmentRequest} booking */
    buildRequest: (booking) => ({ method: 'post', url: '/appointments', data: booking }),
  });
}

/** @param {'cancel' | 'reschedule' | 'complete' | 'no-show' | 'report'} action */
export function useAppointmentActionMutation(appointmentId, action, { params, onSuccess }) {
  const url = `/appointments/${appointmentId}/${action}`;
  return useAppointmentMutation({
    buildRequest: (data) => ({ method: 'post', url, params, data }),
    onSuccess,
  });
}

export function useCreatePaymentMutation(appointmentId, options) {
  return useApiMutation({
    buildRequest: () => ({ method: 'post', url: `/appointments/${appointmentId}/payments` }),
    recordTypes: CHANGED_RECORD_TYPES,
    ...options,
  });
}
