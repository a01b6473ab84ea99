import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

export function useDoctorSearchQuery(filters) {
  return useApiListQuery({
    path: '/doctors',
    params: { ...filters, includeTotalCount: true },
    recordTypes: ['doctor'],
  });
}

export function useDoctorQuery(doctorId) {
  return useApiQuery({ path: `/doctors/${doctorId}`, recordTypes: ['doctor'] });
}

export function useOwnDoctorProfileQuery() {
  return useApiQuery({
    path: '/me/doctor-profile',
    recordTypes: ['doctor'],
    meta: { offlineRoles: ['doctor'] },
  });
}

export function useUpdateDoctorProfileMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').UpdateDoctorProfileRequest} profile */
    buildRequest: (profile) => ({ method: 'put', url: '/me/doctor-profile', data: profile }),
    recordTypes: ['doctor'],
  });
}
