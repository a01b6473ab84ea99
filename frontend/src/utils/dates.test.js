import {
  addDaysToDate,
  calculateAge,
  readLocalDate,
  toInstant,
  toLocalDateObject,
  toPakistanDate,
} from './dates';

test('an instant belongs to its date in Pakistan', () => {
  expect(toPakistanDate('2027-03-05T20:00:00Z')).toBe('2027-03-06');
});

test('a date and time are read as Pakistan time', () => {
  expect(toInstant('2027-03-01', '10:00')).toBe('2027-03-01T05:00:00.000Z');
});

test('a date survives the round trip through a picker', () => {
  expect(readLocalDate(toLocalDateObject('2027-03-01'))).toBe('2027-03-01');
});

test("adding days ignores the phone's daylight saving change", () => {
  expect(addDaysToDate('2027-03-13', 2)).toBe('2027-03-15');
});

test.each([
  ['2027-06-14', 46],
  ['2027-06-15', 47],
])('the age on %s of a person born on 15 June 1980 is %i', (date, expectedYears) => {
  expect(calculateAge('1980-06-15', date).years).toBe(expectedYears);
});
