import { addDaysToDate, countDaysBetween, toPakistanDate, toPakistanTime } from '@/utils/dates';

const PERIODS = [
  { name: 'earlyMorning', endTime: '06:00' },
  { name: 'morning', endTime: '12:00' },
  { name: 'afternoon', endTime: '16:00' },
  { name: 'evening', endTime: '24:00' },
];

/** Every day from `today` to the last slot's day, including days without a slot. */
export function groupSlotsByDay(slots, today) {
  if (slots.length === 0) return [];
  const dayCount = countDaysBetween(today, toPakistanDate(slots[slots.length - 1].start)) + 1;
  const slotsByDate = new Map(
    Array.from({ length: dayCount }, (_, index) => [addDaysToDate(today, index), []]),
  );
  slots.forEach((slot) => slotsByDate.get(toPakistanDate(slot.start))?.push(slot));
  return Array.from(slotsByDate, ([date, daySlots]) => ({ date, slots: daySlots }));
}

/** The parts of one day that have a slot. */
export function groupSlotsByPeriod(slots) {
  const findPeriod = (slot) => PERIODS.find(({ endTime }) => toPakistanTime(slot.start) < endTime);
  return PERIODS.map((period) => ({
    name: period.name,
    slots: slots.filter((slot) => findPeriod(slot) === period),
  })).filter((group) => group.slots.length > 0);
}
