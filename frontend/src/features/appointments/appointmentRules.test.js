import {
  findSlotHold,
  getAvailableActions,
  getDisplayStatus,
  getRefundDeadline,
  isWithinDeadline,
} from './appointmentRules';

const CONFIRMED = {
  status: 'confirmed',
  start: '2027-03-03T05:00:00Z',
  end: '2027-03-03T05:30:00Z',
  reschedulableUntil: '2027-03-03T01:00:00Z',
};
const HOLD = {
  ...CONFIRMED,
  doctorId: 'doctor-1',
  mode: 'virtual',
  status: 'requested',
  reschedulableUntil: null,
  holdExpiresAt: '2027-03-01T04:10:00Z',
};

test.each([
  ['2027-03-02T05:00:00Z', true],
  ['2027-03-02T05:00:01Z', false],
])('at %s the refund of a visit on 3 March at 05:00 is %s', (now, expected) => {
  expect(isWithinDeadline(getRefundDeadline(CONFIRMED.start), new Date(now))).toBe(expected);
});

test.each([
  ['awaitingPayment', '2027-03-01T04:09:59Z', HOLD],
  ['expired', '2027-03-01T04:10:00Z', HOLD],
  ['confirmed', '2027-03-03T06:29:59Z', CONFIRMED],
  ['overdue', '2027-03-03T06:30:00Z', CONFIRMED],
])('the display status is %s at %s', (expected, now, appointment) => {
  expect(getDisplayStatus(appointment, new Date(now))).toBe(expected);
});

test('finds the unpaid hold with a doctor', () => {
  expect(findSlotHold([CONFIRMED, HOLD], 'doctor-1', new Date('2027-03-01T04:05:00Z'))).toBe(HOLD);
});

test.each([
  ["another doctor's booking", { doctorId: 'doctor-2' }],
  ['an accepted home visit', { mode: 'home' }],
  ['an expired booking', { holdExpiresAt: '2027-03-01T04:05:00Z' }],
])('%s is not a slot hold', (_, fields) => {
  const appointments = [{ ...HOLD, ...fields }];

  expect(findSlotHold(appointments, 'doctor-1', new Date('2027-03-01T04:05:00Z'))).toBeUndefined();
});

test.each([
  ['patient', 'canReschedule', '2027-03-03T01:00:00Z', '2027-03-03T01:00:01Z'],
  ['patient', 'canCancel', '2027-03-03T04:59:59Z', '2027-03-03T05:00:00Z'],
  ['patient', 'canReport', '2027-03-03T05:15:00Z', '2027-03-03T05:14:59Z'],
  ['doctor', 'canComplete', '2027-03-03T05:00:00Z', '2027-03-03T04:59:59Z'],
  ['doctor', 'canMarkNoShow', '2027-03-03T05:15:00Z', '2027-03-03T05:14:59Z'],
])('a %s has %s at %s but not at %s', (role, action, allowedAt, refusedAt) => {
  expect(getAvailableActions(CONFIRMED, role, new Date(allowedAt))[action]).toBe(true);
  expect(getAvailableActions(CONFIRMED, role, new Date(refusedAt))[action]).toBe(false);
});
