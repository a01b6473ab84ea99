import { keepPreviousData } from '@tanstack/react-query';

import { useApiListQuery, useApiQuery } from '@/services/apiHooks';

// One look at a record writes several entries, which the screen shows as one card.
const ACCESS_LOG_PAGE_SIZE = 100;

/** The doctor's patients whose name has every word of `name`. */
export function useDoctorPatientsQuery(name) {
  return useApiListQuery({
    path: '/patient-searches',
    body: { name },
    recordTypes: ['patient', 'appointment'],
    placeholderData: keepPreviousData,
  });
}

export function usePatientOverviewQuery(patientId) {
  return useApiQuery({
    path: `/patients/${patientId}/overview`,
    recordTypes: ['patient', 'allergy', 'appointment'],
  });
}

export function useTimelineQuery(patientId, category) {
  return useApiListQuery({
    path: `/patients/${patientId}/timeline`,
    params: category ? { category } : {},
    recordTypes: ['appointment', 'lab_order', 'medication', 'prescription', 'visit_note', 'vital'],
  });
}

export function useAccessLogQuery(patientId) {
  return useApiListQuery({
    path: `/patients/${patientId}/access-log`,
    params: { limit: ACCESS_LOG_PAGE_SIZE },
    recordTypes: ['audit_entry'],
    // A read publishes no live update.
    staleTime: 0,
  });
}
