import { getToday, toInstant, toPakistanDate, toPakistanTime } from '@/utils/dates';
import { createTextSchema, numberSchema, phoneSchema, yup } from '@/utils/schemas';

import { listNextStatuses } from './orderRules';

const MAX_TOTAL_PKR = 1_000_000;

export const shareSchema = yup.object({
  type: yup.string().required(),
  phone: phoneSchema,
  address: createTextSchema(300).when('type', ([type], schema) =>
    type === 'delivery' ? schema.required() : schema,
  ),
});

/** A repeated order starts from the details of `previousOrder`. */
export function createShareValues(user, { pharmacy, previousOrder }) {
  const canDeliver = pharmacy?.offersDelivery ?? true;
  return {
    type: canDeliver && previousOrder ? previousOrder.type : 'pickup',
    phone: (previousOrder?.phone ?? user.phone).replace(/^\+92/, '0'),
    address: previousOrder?.address ?? '',
  };
}

export const rejectionSchema = yup.object({ reason: createTextSchema(500).required() });

export const fulfilmentSchema = yup.object({
  status: yup.string().required(),
  date: yup.string().required(),
  // Named after the request's field, so that the server's error shows under the time.
  scheduledAt: yup
    .string()
    .nullable()
    .when('date', ([date], schema) => (date > getToday() ? schema.required() : schema)),
  totalPkr: numberSchema.integer().min(0).max(MAX_TOTAL_PKR),
  note: createTextSchema(500),
});

export function createFulfilmentValues(order) {
  return {
    status: listNextStatuses(order)[0] ?? order.status,
    date: order.scheduledAt ? toPakistanDate(order.scheduledAt) : getToday(),
    scheduledAt: order.scheduledAt ? toPakistanTime(order.scheduledAt) : null,
    totalPkr: String(order.totalPkr ?? ''),
    note: order.note,
  };
}

/** @returns {import('@/services/apiTypes').OrderQuote} */
export function toOrderQuote({ date, scheduledAt, totalPkr, note }) {
  return { scheduledAt: scheduledAt && toInstant(date, scheduledAt), totalPkr, note };
}
