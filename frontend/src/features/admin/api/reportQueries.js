import { useApiListQuery, useApiMutation } from '@/services/apiHooks';
import { removeListedRecords } from '@/services/recordCache';

export function useAppointmentReportsQuery() {
  return useApiListQuery({ path: '/admin/appointment-reports', recordTypes: ['appointment'] });
}

export function useResolveReportMutation() {
  return useApiMutation({
    /** @param {{ appointmentId: string, action: 'refund' | 'dismiss', reason: string }} resolution */
    buildRequest: ({ appointmentId, action, reason }) => ({
      method: 'post',
      url: `/admin/appointment-reports/${appointmentId}/${action}`,
      data: { reason },
    }),
    recordTypes: ['appointment'],
    onSuccess: (_, { appointmentId }) =>
      removeListedRecords('/admin/appointment-reports', ({ id }) => id === appointmentId),
  });
}
