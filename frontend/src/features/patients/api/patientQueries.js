import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { updateSessionUser } from '@/services/session';

const QUERY_OPTIONS = { recordTypes: ['patient'], meta: { offlineRoles: ['patient'] } };

/** An account has at most 20 patients, so the first page holds them all. */
export function usePatientsQuery() {
  return useApiListQuery({ path: '/patients', ...QUERY_OPTIONS });
}

export function usePatientQuery(patientId, options) {
  return useApiQuery({ path: `/patients/${patientId}`, ...QUERY_OPTIONS, ...options });
}

export function useUpdatePatientMutation(patientId) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').UpdatePatientRequest} changes */
    buildRequest: (changes) => ({ method: 'patch', url: `/patients/${patientId}`, data: changes }),
    recordTypes: ['patient'],
  });
}

export function useDeletePatientMutation(patientId, onSuccess) {
  return useApiMutation({
    buildRequest: () => ({ method: 'delete', url: `/patients/${patientId}` }),
    recordTypes: ['patient'],
    onSuccess,
  });
}

/** Once the session's user has a patient, the navigator replaces onboarding with the tabs. */
export function completeOnboarding(user, patient) {
  return updateSessionUser({ ...user, patientId: patient.id });
}
