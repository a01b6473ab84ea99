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
  ['22:00', '00:00', 4, false],
  ['23:00', '01:00', 4, true],
  ['09:00', '09:50', 1, false],
  ['00:00', '00:00', 48, false],
])('%s to %s has %i slots, and isOvernight is %s', (start, end, slotCount, isExpectedOvernight) => {
  const period = buildHours(5, start, end);

  expect([countSlots(period), isOvernight(period)]).toEqual([slotCount, isExpectedOvernight]);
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

test('adjacent hours, and hours of another mode, do not overlap', () => {
  const week = [
    buildHours(1, '09:00', '10:00'),
    buildHours(1, '10:00', '11:00'),
    buildHours(1, '09:30', '11:00', 'clinic'),
  ];

  expect(findOverlappingHours(week)).toBeUndefined();
});
