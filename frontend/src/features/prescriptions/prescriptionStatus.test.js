import { formatIssueDetails, getDisplayedStatus } from './prescriptionStatus';

test.each([
  ['the latest version', { deleted: false, version: 2, latestVersion: 2 }, 'ongoing'],
  ['a replaced version', { deleted: false, version: 1, latestVersion: 2 }, null],
  ['a deleted prescription', { deleted: true, version: 2, latestVersion: 2 }, 'stopped'],
])('gives the status of an ongoing item in %s', (_, prescription, expected) => {
  expect(getDisplayedStatus(prescription, { status: 'ongoing' })).toBe(expected);
});

test('does not count the first fill as a refill', () => {
  const prescription = { createdAt: '2027-01-03T20:00:00Z', refillCount: 1, remainingFillCount: 2 };

  expect(formatIssueDetails(prescription)).toBe('Issued 4 Jan 2027 · 1 refill left');
});
