/** What the app shows and offers for an appointment. The server enforces the same rules. */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/dates';

const REFUND_NOTICE_MS = 24 * HOUR_MS;
const ABSENCE_DELAY_MS = 15 * MINUTE_MS;
const OVERRUN_ALLOWANCE_MS = HOUR_MS;
const REPORT_PERIOD_MS = 14 * DAY_MS;
const FOLLOW_UP_PERIOD_MS = 7 * DAY_MS;
const PAID_STATUSES = ['confirmed', 'completed', 'no_show'];
const DISPLAY_STATUS_BY_CANCELLATION_REASON = {
  hold_expired: 'expired',
  request_expired: 'expired',
  request_declined: 'declined',
};

/** Negative before `instant`. */
function calculateElapsedMs(instant, now) {
  return now.getTime() - new Date(instant).getTime();
}

/** A null deadline allows nothing. */
export function isWithinDeadline(deadline, now) {
  return Boolean(deadline) && calculateElapsedMs(deadline, now) <= 0;
}

/** The refund deadline of a visit that is not booked yet. */
export function getRefundDeadline(start) {
  return new Date(new Date(start).getTime() - REFUND_NOTICE_MS);
}

/** The status as users think of it, which also tells apart the kinds of waiting and of ending. */
export function getDisplayStatus(appointment, now) {
  const { status, end, holdExpiresAt, requestExpiresAt, cancellationReason } = appointment;
  if (status === 'requested') {
    if (calculateElapsedMs(holdExpiresAt ?? requestExpiresAt, now) >= 0) return 'expired';
    return holdExpiresAt ? 'awaitingPayment' : 'awaitingAnswer';
  }
  if (status === 'confirmed' && calculateElapsedMs(end, now) >= OVERRUN_ALLOWANCE_MS)
    return 'overdue';
  return DISPLAY_STATUS_BY_CANCELLATION_REASON[cancellationReason] ?? status;
}

/** An accepted home visit also awaits a payment, but it holds no slot. */
export function findSlotHold(appointments, doctorId, now) {
  return appointments.find(
    (appointment) =>
      appointment.doctorId === doctorId &&
      appointment.mode !== 'home' &&
      getDisplayStatus(appointment, now) === 'awaitingPayment',
  );
}

export function getAvailableActions(appointment, role, now) {
  const { status, completedAt, reportStatus, reschedulableUntil } = appointment;
  const displayStatus = getDisplayStatus(appointment, now);
  const elapsedMs = calculateElapsedMs(appointment.start, now);
  const isConfirmed = status === 'confirmed';
  const canChat =
    isConfirmed ||
    (status === 'completed' && calculateElapsedMs(completedAt, now) < FOLLOW_UP_PERIOD_MS);

  if (role === 'doctor') {
    return {
      canChat,
      canOpenRecord: isConfirmed,
      canAnswer: displayStatus === 'awaitingAnswer',
      canCancel: isConfirmed || displayStatus === 'awaitingPayment',
      canComplete: isConfirmed && elapsedMs >= 0,
      canMarkNoShow: isConfirmed && elapsedMs >= ABSENCE_DELAY_MS,
    };
  }
  const isWaiting = status === 'requested' && displayStatus !== 'expired';
  const isInReportPeriod = elapsedMs >= ABSENCE_DELAY_MS && elapsedMs < REPORT_PERIOD_MS;
  return {
    canChat,
    canPay: displayStatus === 'awaitingPayment',
    canCancel: isWaiting || (isConfirmed && elapsedMs < 0),
    canReschedule: isWithinDeadline(reschedulableUntil, now),
    canReport: PAID_STATUSES.includes(status) && !reportStatus && isInReportPeriod,
    canBookAgain: !isWaiting && !isConfirmed,
  };
}
