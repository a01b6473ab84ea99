import {
  countSlots,
  findOverlappingHours,
  isOvernight,
  listPeriods,
  replacePeriods,
} from './weeklyHours';

function buildHours(weekday, startTime, endTime, mode = 'virtual') {
  return { weekday, startTime, endTime, durationMin: 30, mode };
}

test.each([
  ['22:00', '00:00', 4],
  ['23:00', '01:00', 4],
  ['09:00', '09:50', 1],
  ['00:00', '00:00', 48],
])('%s to %s has %i slots', (startTime, endTime, expectedCount) => {
  expect(countSlots(buildHours(5, startTime, endTime))).toBe(expectedCount);
});

test.each([
  ['22:00', '00:00', false],
  ['23:00', '01:00', true],
  ['00:00', '00:00', false],
])('isOvernight of %s to %s is %s', (startTime, endTime, expected) => {
  expect(isOvernight(buildHours(5, startTime, endTime))).toBe(expected);
});

test('hours that differ only in their mode are one period', () => {
  const week = [buildHours(1, '09:00', '13:00', 'clinic'), buildHours(1, '09:00', '13:00')];

  expect(listPeriods(week, 1)).toEqual([
    { startTime: '09:00', endTime: '13:00', durationMin: 30, modes: ['virtual', 'clinic'] },
  ]);
});

test('copying replaces the hours of the chosen days and keeps the others', () => {
  const week = [buildHours(2, '17:00', '18:00'), buildHours(3, '17:00', '18:00')];
  const period = { startTime: '09:00', endTime: '13:00', durationMin: 30, modes: ['virtual'] };

  expect(replacePeriods(week, [1, 2], [period])).toEqual([
    buildHours(3, '17:00', '18:00'),
    buildHours(1, '09:00', '13:00'),
    buildHours(2, '09:00', '13:00'),
  ]);
});

test("Saturday's overnight hours overlap Sunday's", () => {
  const sunday = buildHours(0, '00:30', '02:00');

  expect(findOverlappingHours([buildHours(6, '23:00', '01:00'), sunday])).toBe(sunday);
});

test('adjacent hours do not overlap', () => {
  const week = [buildHours(1, '09:00', '10:00'), buildHours(1, '10:00', '11:00')];

  expect(findOverlappingHours(week)).toBeUndefined();
});

test('hours of different modes do not overlap', () => {
  const week = [buildHours(1, '09:00', '10:00'), buildHours(1, '09:30', '11:00', 'clinic')];

  expect(findOverlappingHours(week)).toBeUndefined();
});
