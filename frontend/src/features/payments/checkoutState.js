import { MINUTE_MS } from '@/utils/dates';

export const POLL_INTERVAL_MS = 3000;
const POLL_TIMEOUT_MS = 2 * MINUTE_MS;

/** An expired payment is polled too, because the wallet can still accept it. */
export function shouldPoll(payment, pollStartedAt, now) {
  const isUndecided = payment?.status === 'pending' || payment?.status === 'expired';
  return isUndecided && now - pollStartedAt < POLL_TIMEOUT_MS;
}

/** @returns {'waiting' | 'stillPending' | 'paid' | 'paidLate' | 'failed' | 'expired' | 'refunded'} */
export function getCheckoutState(payment, pollStartedAt, now) {
  const expiresAt = new Date(payment.expiresAt);
  switch (payment.status) {
    case 'pending':
      if (now >= expiresAt) return 'expired';
      return shouldPoll(payment, pollStartedAt, now) ? 'waiting' : 'stillPending';
    case 'paid':
      return new Date(payment.paidAt) >= expiresAt ? 'paidLate' : 'paid';
    case 'refund_pending':
      return 'refunded';
    default:
      return payment.status;
  }
}

export function isPendingState(state) {
  return state === 'waiting' || state === 'stillPending';
}

/** `9:05`, or `1:59:05` from one hour. */
export function formatCountdown(remainingMs) {
  const secondCount = Math.max(0, Math.floor(remainingMs / 1000));
  const padDigits = (value) => String(value).padStart(2, '0');
  const hours = Math.floor(secondCount / 3600);
  const minutes = Math.floor(secondCount / 60) % 60;
  const seconds = padDigits(secondCount % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
