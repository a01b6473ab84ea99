import { listArrivalTimes, listRequestDates, listWindows } from './visitWindows';

test('offers only windows that have an hour left', () => {
  const windows = listWindows('2027-03-01', new Date('2027-03-01T15:01:00+05:00'));

  expect(windows.map(({ startTime }) => startTime)).toEqual(['16:00', '19:00']);
});

test('starts from tomorrow once today has no window left', () => {
  expect(listRequestDates(new Date('2027-03-01T21:30:00+05:00'))[0]).toBe('2027-03-02');
});

test('offers arrival times from 15 minutes ahead until before the end of the window', () => {
  const request = { start: '2027-03-01T11:00:00Z', end: '2027-03-01T13:00:00Z' };

  expect(listArrivalTimes(request, new Date('2027-03-01T11:45:00Z'))).toEqual([
    '2027-03-01T12:00:00.000Z',
    '2027-03-01T12:30:00.000Z',
  ]);
});
