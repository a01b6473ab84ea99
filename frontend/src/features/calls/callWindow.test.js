import { getCallPhase } from './callWindow';

const APPOINTMENT = {
  status: 'confirmed',
  mode: 'virtual',
  start: '2027-03-01T05:00:00Z',
  end: '2027-03-01T05:30:00Z',
};

test.each([
  ['04:49:59', 'upcoming'],
  ['04:50:00', 'open'],
  ['06:29:59', 'open'],
  ['06:30:00', 'closed'],
])('at %s UTC, the call of a visit from 05:00 to 05:30 is %s', (time, expected) => {
  expect(getCallPhase(APPOINTMENT, new Date(`2027-03-01T${time}Z`))).toBe(expected);
});

test.each([{ mode: 'clinic' }, { status: 'requested' }])(
  'an appointment with %j has no call',
  (changes) => {
    const now = new Date(APPOINTMENT.start);

    expect(getCallPhase({ ...APPOINTMENT, ...changes }, now)).toBe('closed');
  },
);
