import { useState } from 'react';

import { useOpenSlotsQuery } from '@/features/schedules/api/scheduleQueries';

/** A doctor's open slots and the chosen one. A slot that someone else takes is no longer chosen. */
export function useSlotSelection(doctorId, mode, initialStart) {
  const query = useOpenSlotsQuery(doctorId, { mode });
  const [start, selectStart] = useState(initialStart);
  const slot = query.data?.items.find((item) => item.start === start);
  return { query, slot, selectStart };
}
