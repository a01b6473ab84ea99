import { calculateQuantity, parseFrequencyText, toFrequencyText } from './doseSchedule';

test.each([
  ['OD', '1+0+0+0'],
  ['b.d.', '1+0+0+1'],
  [' tds ', '1+1+0+1'],
  ['QID', '1+1+1+1'],
  ['HS', '0+0+0+1'],
  ['sos', '1 SOS'],
  ['1+0+1', '1+0+0+1'],
  ['۲ + ۱ + ½', '2+1+0+0.5'],
  ['1+0+.5+1/4', '1+0+0.5+0.25'],
])('reads the frequency %j as %s', (typed, expected) => {
  expect(toFrequencyText(parseFrequencyText(typed))).toBe(expected);
});

test.each(['', 'twice a day', 'BD for a week', '1+1', '1+0+', '0+0+0', '1+x+1', '1+-1+1'])(
  'guesses no schedule from %j',
  (typed) => {
    expect(parseFrequencyText(typed)).toBeNull();
  },
);

test.each([
  [{ type: 'daily', amounts: { morning: 1, night: 1 } }, 14],
  [{ type: 'daily', amounts: { night: 0.5 } }, 4],
  [{ type: 'weekdays', weekdays: [0, 3], amounts: { noon: 3 } }, 6],
  [{ type: 'every_n_days', intervalDays: 3, amounts: { morning: 1 } }, 3],
  [{ type: 'every_n_hours', intervalHours: 8, amount: 5 }, 105],
  [{ type: 'every_n_hours', intervalHours: 0, amount: 5 }, null],
  [{ type: 'as_needed', amount: 1 }, null],
  [null, null],
])('a seven-day course of %j has the quantity %j', (schedule, expected) => {
  expect(calculateQuantity({ schedule, startDate: '2027-03-01', stopDate: '2027-03-07' })).toBe(
    expected,
  );
});
