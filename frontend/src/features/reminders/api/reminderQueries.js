import { useQuery } from '@tanstack/react-query';

import { apiClient } from '@/services/apiClient';

import { SCHEDULED_KINDS } from '../reminderWindow';

const PAGE_LIMIT = 100;
const DUE_LOOKBACK_MINUTES = 60;
const REMINDER_ROLES = ['patient', 'doctor'];

export function hasReminders(user) {
  return user?.status === 'active' && REMINDER_ROLES.includes(user.role);
}

/**
 * The reminders that are due or upcoming. Each kind has its own page, so that frequent doses
 * cannot push a distant appointment out of the result.
 */
export async function fetchReminders(signal) {
  const pages = await Promise.all(
    SCHEDULED_KINDS.map(async (kind) => {
      const params = { kind, limit: PAGE_LIMIT, lookbackMinutes: DUE_LOOKBACK_MINUTES };
      return [kind, (await apiClient.get('/reminders', { params, signal })).data];
    }),
  );
  return Object.fromEntries(pages);
}

export function useRemindersQuery() {
  return useQuery({
    queryKey: ['record', '/reminders'],
    queryFn: ({ signal }) => fetchReminders(signal),
    refetchOnWindowFocus: 'always',
    meta: {
      recordTypes: ['appointment', 'dose', 'medication', 'patient'],
      offlineRoles: REMINDER_ROLES,
    },
  });
}
