import { formatClockTime, formatDate, formatDoctorName, formatMoney, formatTime } from './format';

test('formats a date with its month name', () => {
  expect(formatDate('2027-01-11')).toBe('11 Jan 2027');
});

test('formats an instant in Pakistan time', () => {
  expect(formatTime('2027-01-11T12:30:00Z')).toBe('5:30\u00a0pm');
});

test.each([
  ['00:00', '12:00\u00a0am'],
  ['12:00', '12:00\u00a0pm'],
  ['24:00', '12:00\u00a0am'],
])('formats %s as %s', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});

test.each([
  [2000, 'Rs\u00a02,000'],
  [2479.5, 'Rs\u00a02,479.50'],
])('formats %p rupees as %s', (rupees, expected) => {
  expect(formatMoney(rupees)).toBe(expected);
});

test('isolates an Urdu name inside an English text', () => {
  expect(formatDoctorName('مہوش انور')).toBe('Dr. \u2068مہوش انور\u2069');
});
