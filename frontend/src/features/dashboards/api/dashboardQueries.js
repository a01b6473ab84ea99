import { useApiQuery } from '@/services/apiHooks';
import { queryClient } from '@/services/queryClient';

export function useNextPatientAlertsQuery() {
  return useApiQuery({ path: '/me/next-patient-alerts', recordTypes: ['appointment', 'allergy'] });
}

/** Each section of a dashboard has its own query, and they load in parallel. */
export function refetchDashboard() {
  return queryClient.refetchQueries({ type: 'active' });
}
