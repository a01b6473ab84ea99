import { formatCountdown, getCheckoutState, shouldPoll } from './checkoutState';

const toDate = (time) => new Date(`2027-03-01T${time}Z`);
const POLL_STARTED_AT = toDate('04:00:00');

test.each([
  ['waiting', '04:01:59', { status: 'pending' }],
  ['stillPending', '04:02:00', { status: 'pending' }],
  ['expired', '04:10:00', { status: 'pending' }],
  ['paid', '04:20:00', { status: 'paid', paidAt: toDate('04:09:59') }],
  ['paidLate', '04:20:00', { status: 'paid', paidAt: toDate('04:10:00') }],
  ['refunded', '04:20:00', { status: 'refund_pending' }],
  ['failed', '04:01:00', { status: 'failed' }],
])('the state is %s at %s for %j', (expected, time, fields) => {
  const payment = { expiresAt: toDate('04:10:00'), ...fields };

  expect(getCheckoutState(payment, POLL_STARTED_AT, toDate(time))).toBe(expected);
});

test('stops polling once the payment is decided', () => {
  expect(shouldPoll({ status: 'paid' }, POLL_STARTED_AT, toDate('04:00:03'))).toBe(false);
});

test.each([
  [545_000, '9:05'],
  [7_145_000, '1:59:05'],
  [-1000, '0:00'],
])('formats %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
