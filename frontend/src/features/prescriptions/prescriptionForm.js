import { calculateQuantity } from '@/features/medications/doseSchedule';
import {
  createMedicationValues,
  prescribedMedicationSchema,
  toMedicationRequest,
} from '@/features/medications/medicationForm';
import { createTextSchema, numberSchema, yup } from '@/utils/schemas';

import { listActiveItems } from './prescriptionStatus';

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
    renewalDate: item.renewalDate ?? null,
    quantity: hasTypedQuantity ? String(item.quantity) : '',
  };
}

export function isBlankItem({ drug, dose, frequency, directions }) {
  return [drug, dose, frequency, directions].every((text) => text.trim() === '');
}

export function createPrescriptionValues({
  version = null,
  items = [],
  notes = '',
  refillCount = 0,
} = {}) {
  const activeItems = listActiveItems(items);
  return {
    version,
    items: activeItems.length > 0 ? activeItems.map(createItemValues) : [createItemValues()],
    notes,
    refillCount: String(refillCount),
    overrideReason: '',
  };
}

/**
 * `values` as an edit of `savedPrescription`, which an earlier state of the same form produced.
 * Each item takes the id of its saved counterpart, which keeps the patient's dose records.
 */
export function rebaseValues(values, savedPrescription) {
  let unmatchedItems = listActiveItems(savedPrescription.items);
  const items = values.items.map((item) => {
    const sameDrugItems = unmatchedItems.filter(({ drug }) => drug === item.drug.trim());
    const savedItem =
      unmatchedItems.find(({ id }) => id === item.itemId) ??
      sameDrugItems.find(({ startDate }) => startDate === item.startDate) ??
      sameDrugItems.find(({ id }) => !values.items.some(({ itemId }) => itemId === id));
    unmatchedItems = unmatchedItems.filter((other) => other !== savedItem);
    // Only issuing ends a renewed item, so an edit must be checked against it.
    return {
      ...item,
      itemId: savedItem?.id ?? null,
      renewedItem: null,
      renewalDate: savedItem?.renewalDate ?? null,
    };
  });
  return { ...values, version: (values.version ?? 0) + 1, items };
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
