import { addPeriods, getPeriodStart } from './periods';

test.each([
  ['week', '2027-03-07', '2027-03-01'],
  ['week', '2027-03-08', '2027-03-08'],
  ['month', '2027-03-31', '2027-03-01'],
  ['year', '2027-03-31', '2027-01-01'],
])('the %s of %s starts on %s', (period, date, expected) => {
  expect(getPeriodStart(period, date)).toBe(expected);
});

test('the month before January is in the previous year', () => {
  expect(addPeriods('month', '2027-01-01', -1)).toBe('2026-12-01');
});
