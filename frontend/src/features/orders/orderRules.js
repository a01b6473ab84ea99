import { canBeFilled } from '@/features/prescriptions/prescriptionStatus';

const STEPS_BY_TYPE = {
  pickup: ['received', 'preparing', 'ready', 'completed'],
  delivery: ['received', 'preparing', 'ready', 'out_for_delivery', 'completed'],
};

export const ORDER_TYPES = Object.keys(STEPS_BY_TYPE);

export function listOrderSteps({ type }) {
  return STEPS_BY_TYPE[type];
}

export function isOrderAborted({ status }) {
  return status === 'rejected' || status === 'cancelled';
}

/** The statuses that the order can still advance to. A closed order has none. */
export function listNextStatuses(order) {
  const steps = listOrderSteps(order);
  return isOrderAborted(order) ? [] : steps.slice(steps.indexOf(order.status) + 1);
}

export function isOrderOpen(order) {
  return listNextStatuses(order).length > 0;
}

export function needsAcknowledgement(order) {
  return isOrderOpen(order) && order.acknowledgedVersion < order.prescriptionVersion;
}

export function canOrderAgain({ prescription }) {
  return !prescription.deleted && !prescription.openOrderId && canBeFilled(prescription);
}

/** The items that differ. An added one has no `before`, and a withdrawn one has no `after`. */
export function listItemChanges(previousItems, currentItems) {
  const findDispensable = (items, id) =>
    items.find((item) => item.id === id && !item.discontinuedAt);
  const ids = new Set([...previousItems, ...currentItems].map((item) => item.id));
  return [...ids]
    .map((id) => ({
      id,
      before: findDispensable(previousItems, id),
      after: findDispensable(currentItems, id),
    }))
    .filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
}
