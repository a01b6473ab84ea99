import { formatDueDate } from './dueDates';

test.each([
  ['2027-03-07T04:00:00Z', 'Due in 6 days'],
  ['2027-03-01T18:59:00Z', 'Due today'],
  ['2027-03-01T19:00:00Z', 'Due in 1 day'],
  ['2027-02-27T04:00:00Z', '2 days overdue'],
])('on 1 March in Pakistan, %s reads %s', (dueAt, expected) => {
  expect(formatDueDate(dueAt, '2027-03-01')).toBe(expected);
});
