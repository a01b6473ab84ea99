import { i18n } from '@/i18n';
import { formatDate, formatDoctorName, formatTime } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

/** The doctor or the plan that was paid for. */
export function formatPaymentTitle({ doctorName, planName }) {
  return planName ?? formatDoctorName(doctorName);
}

/** A receipt is kept, so it never says "Today". */
function formatAbsoluteTime(instant) {
  return i18n.t('format.dateTime', {
    date: formatDate(toPakistanDate(instant)),
    time: formatTime(instant),
  });
}

/** The `{ label, value }` lines of a receipt, on screen and in its PDF. */
export function listReceiptLines(payment, payerName) {
  const { appointmentStart, periodDays, paidAt, refundedAt, createdAt } = payment;
  const valueByKey = {
    [payment.purpose]: formatPaymentTitle(payment),
    visitTime: appointmentStart && formatAbsoluteTime(appointmentStart),
    period: periodDays && i18n.t('format.days', { count: periodDays }),
    account: payerName,
    method: i18n.t('payments:receipt.wallet'),
    createdAt: !paidAt && formatAbsoluteTime(createdAt),
    paidAt: paidAt && formatAbsoluteTime(paidAt),
    refundedAt: refundedAt && formatAbsoluteTime(refundedAt),
    reference: payment.gatewayRef,
  };
  return Object.entries(valueByKey)
    .filter(([, value]) => value)
    .map(([key, value]) => ({ label: i18n.t(`payments:receipt.lines.${key}`), value }));
}
