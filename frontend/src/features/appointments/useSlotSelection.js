import { useMemo, useState } from 'react';

import { getToday, toPakistanDate } from '@/utils/dates';

import { groupSlotsByDay } from './slotGroups';

/**
 * The chosen day and slot among the results of a `useOpenSlotsQuery` that have `mode`. `slot` is
 * undefined while another day shows, and once someone else has taken it.
 */
export function useSlotSelection(query, mode, initialStart) {
  const [start, setStart] = useState(initialStart);
  const [date, selectDate] = useState(initialStart && toPakistanDate(initialStart));
  const today = getToday();
  const days = useMemo(
    () => groupSlotsByDay(query.data?.items.filter((slot) => slot.mode === mode) ?? [], today),
    [query.data, mode, today],
  );
  const openDays = days.filter(({ slots }) => slots.length > 0);
  const day = openDays.find((openDay) => openDay.date === date) ?? openDays[0];
  const slot = day?.slots.find((openSlot) => openSlot.start === start);

  function selectStart(newStart) {
    setStart(newStart);
    selectDate(toPakistanDate(newStart));
  }

  return { query, days, day, slot, selectDate, selectStart };
}
