import { calculateQuantity } from '@/features/medications/doseSchedule';
import {
  createMedicationValues,
  prescribedMedicationSchema,
  toMedicationRequest,
} from '@/features/medications/medicationForm';
import { formatMedicationName } from '@/features/medications/medicationText';
import { addDaysToDate, countDaysBetween } from '@/utils/dates';
import { createTextSchema, numberSchema, yup } from '@/utils/schemas';

export const MAX_ITEM_COUNT = 50;
export const MAX_REFILL_COUNT = 12;
export const MAX_REASON_LENGTH = 500;

/** Null when the prescriber must type the quantity. */
export function calculateItemQuantity(itemValues) {
  return calculateQuantity(toMedicationRequest(itemValues));
}

const itemWithQuantitySchema = prescribedMedicationSchema.shape({
  quantity: numberSchema
    .required('prescriptions:editor.quantityRequired')
    .integer()
    .min(1)
    .max(100_000),
});

export const itemSchema = yup.lazy((item) =>
  calculateItemQuantity(item) ? prescribedMedicationSchema : itemWithQuantitySchema,
);

export const prescriptionSchema = yup.object({
  items: yup.array(itemSchema),
  notes: createTextSchema(2000),
});

/** The item's id is held as `itemId`, because a field array overwrites `id`. */
export function createItemValues(item = {}) {
  const hasTypedQuantity = item.quantity != null && calculateQuantity(item) === null;
  return {
    ...createMedicationValues(item),
    itemId: item.id ?? null,
    renewedItem: item.renewedItem ?? null,
    quantity: hasTypedQuantity ? String(item.quantity) : '',
  };
}

export function createPrescriptionValues({
  version = null,
  items = [],
  notes = '',
  refillCount = 0,
} = {}) {
  const activeItems = items.filter((item) => !item.discontinuedAt);
  return {
    version,
    items: activeItems.length > 0 ? activeItems.map(createItemValues) : [createItemValues()],
    notes,
    refillCount: String(refillCount),
    overrideReason: '',
  };
}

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
  const activeItems = items.filter((item) => !item.discontinuedAt);
  const repeatedItems = activeItems.map((item) => {
    const courses = activeItems.filter(
      ({ drug }) => drug.toLowerCase() === item.drug.toLowerCase(),
    );
    const offsetDays = calculateRepeatOffsetDays(courses, today);
    return {
      ...item,
      id: null,
      renewedItem: item.stopDate ? null : { id: item.id, name: formatMedicationName(item) },
      startDate: addDaysToDate(item.startDate, offsetDays),
      stopDate: item.stopDate && addDaysToDate(item.stopDate, offsetDays),
    };
  });
  return createPrescriptionValues({ items: repeatedItems, notes, refillCount });
}

function toItemRequest(values) {
  return {
    ...toMedicationRequest(values),
    id: values.itemId,
    renewedItemId: values.renewedItem?.id,
    quantity: calculateItemQuantity(values) ? null : values.quantity,
  };
}

export function toPrescriptionRequest(
  { version, items, notes, refillCount, overrideReason },
  appointmentId,
) {
  return {
    ...(version ? { version } : { appointmentId }),
    items: items.map(toItemRequest),
    notes,
    refillCount: Number(refillCount),
    overrideReason,
  };
}
