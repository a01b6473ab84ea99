import { isCallOpen } from './callWindow';

const APPOINTMENT = {
  status: 'confirmed',
  mode: 'virtual',
  start: '2027-03-01T05:00:00Z',
  durationMin: 30,
};

test.each([
  ['04:49:59', false],
  ['04:50:00', true],
  ['06:29:59', true],
  ['06:30:00', false],
])('at %s UTC, isCallOpen is %s for a visit from 05:00 to 05:30', (time, expected) => {
  expect(isCallOpen(APPOINTMENT, new Date(`2027-03-01T${time}Z`))).toBe(expected);
});

test.each([{ mode: 'clinic' }, { status: 'requested' }])(
  'an appointment with %j has no call',
  (changes) => {
    expect(isCallOpen({ ...APPOINTMENT, ...changes }, new Date(APPOINTMENT.start))).toBe(false);
  },
);
