import { formatMedicationName } from '@/features/medications/medicationText';
import { addDaysToDate, countDaysBetween } from '@/utils/dates';

import { createPrescriptionValues } from './prescriptionForm';
import { listActiveItems } from './prescriptionStatus';

/**
 * The first dose day after a course. An open-ended one counts through today, whose doses may
 * already be taken. Whole intervals keep a weekly drug from being taken twice in a week.
 */
function calculateNextDoseDate({ startDate, stopDate, schedule }, today) {
  const dayCount = Math.max(countDaysBetween(startDate, stopDate ?? today) + 1, 0);
  const intervalDays = schedule?.intervalDays ?? 1;
  return addDaysToDate(startDate, Math.ceil(dayCount / intervalDays) * intervalDays);
}

/** The courses of one drug move together, so a taper keeps its steps. */
function calculateRepeatOffsetDays(courses, today) {
  const [firstStartDate] = courses.map((course) => course.startDate).sort();
  const nextDoseDates = courses.map((course) => calculateNextDoseDate(course, today));
  return countDaysBetween(firstStartDate, [today, ...nextDoseDates].sort().at(-1));
}

/** Each drug starts today, or after its running course. The server ends a `renewedItem`. */
export function createRepeatValues({ items, notes, refillCount }, today) {
  const activeItems = listActiveItems(items);
  const repeatedItems = activeItems.map((item) => {
    const courses = activeItems.filter(
      ({ drug }) => drug.toLowerCase() === item.drug.toLowerCase(),
    );
    const offsetDays = calculateRepeatOffsetDays(courses, today);
    return {
      ...item,
      id: null,
      renewalDate: null,
      renewedItem: item.stopDate ? null : { id: item.id, name: formatMedicationName(item) },
      startDate: addDaysToDate(item.startDate, offsetDays),
      stopDate: item.stopDate && addDaysToDate(item.stopDate, offsetDays),
    };
  });
  return createPrescriptionValues({ items: repeatedItems, notes, refillCount });
}
