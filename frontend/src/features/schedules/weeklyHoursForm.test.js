import { createDefaultPeriod } from './weeklyHoursForm';

test.each([
  ['17:00', '21:00', '09:00'],
  ['10:00', '12:00', '17:00'],
  ['08:00', '18:00', '22:00'],
])('beside %s to %s, a new period starts at %s', (startTime, endTime, expectedStartTime) => {
  const period = createDefaultPeriod([{ startTime, endTime }], ['virtual']);

  expect(period.startTime).toBe(expectedStartTime);
});
