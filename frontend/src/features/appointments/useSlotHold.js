import { useNow } from '@/hooks/useNow';

import { useAppointmentsQuery } from './api/appointmentQueries';
import { findSlotHold } from './appointmentRules';

/** The account's unpaid booking with this doctor, whose slot is missing from the open ones. */
export function useSlotHold(doctorId) {
  const now = useNow();
  const { data, isFetching, isFetchedAfterMount } = useAppointmentsQuery({ scope: 'upcoming' });
  // A cached list can still have the hold that a failed payment has just released.
  if (!data || (isFetching && !isFetchedAfterMount)) return undefined;
  return findSlotHold(data.items, doctorId, now);
}
