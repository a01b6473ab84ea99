import { countDoses, selectTodaysDoses } from './doseLog';

/** One dose a night, at 23:30 in Pakistan. */
function buildLog(statuses) {
  const doses = statuses.map((status, index) => {
    const date = `2027-03-0${index + 1}`;
    return { medicationId: 'nightly', date, scheduledAt: `${date}T18:30:00Z`, status };
  });
  return {
    doses,
    medications: [
      { id: 'nightly', status: 'ongoing', startDate: '2027-03-01' },
      { id: 'as-needed', status: 'ongoing', startDate: '2027-03-01' },
    ],
  };
}

test.each([
  ['00:10', ['2027-03-01', '2027-03-02']],
  ['09:00', ['2027-03-02']],
])('at %s lists the 23:30 doses of %j', (time, expectedDates) => {
  const { doses } = selectTodaysDoses(buildLog([null, null]), new Date(`2027-03-02T${time}+05:00`));

  expect(doses.map(({ date }) => date)).toEqual(expectedDates);
});

test("a course's last night dose is due after midnight, when the course has stopped", () => {
  const log = {
    doses: [{ medicationId: 'nightly', date: '2027-03-01', scheduledAt: '2027-03-02T00:30+05:00' }],
    medications: [{ id: 'nightly', status: 'stopped', stopDate: '2027-03-01' }],
  };

  const { doses } = selectTodaysDoses(log, new Date('2027-03-02T00:30+05:00'));

  expect(doses).toMatchObject([{ timing: 'due' }]);
});

test('lists an ongoing medication that has no dose today', () => {
  const { otherMedications } = selectTodaysDoses(
    buildLog([null]),
    new Date('2027-03-01T09:00+05:00'),
  );

  expect(otherMedications).toMatchObject([{ id: 'as-needed' }]);
});

test.each([
  ['06:30', ['upcoming', 'upcoming', 'upcoming']],
  ['10:59', ['due', 'upcoming', 'upcoming']],
  ['13:30', ['overdue', 'due', 'upcoming']],
  ['22:00', ['overdue', 'overdue', 'due']],
])('at %s the doses of 08:00, 14:00 and 22:00 are %j', (time, expected) => {
  const doses = ['08:00', '14:00', '22:00'].map((doseTime) => ({
    medicationId: 'antibiotic',
    date: '2027-03-01',
    scheduledAt: `2027-03-01T${doseTime}+05:00`,
  }));

  const today = selectTodaysDoses(
    { doses, medications: [{ id: 'antibiotic' }] },
    new Date(`2027-03-01T${time}+05:00`),
  );

  expect(today.doses.map(({ timing }) => timing)).toEqual(expected);
});

test("a log cached days ago lists only today's step of a taper", () => {
  const medications = [
    { dose: '20 mg', status: 'ongoing', startDate: '2027-03-01', stopDate: '2027-03-03' },
    { dose: '10 mg', status: 'scheduled', startDate: '2027-03-04', stopDate: '2027-03-06' },
    { dose: '5 mg', status: 'scheduled', startDate: '2027-03-07', stopDate: '2027-03-09' },
  ];

  const today = selectTodaysDoses({ doses: [], medications }, new Date('2027-03-04T09:00+05:00'));

  expect(today.otherMedications).toMatchObject([{ dose: '10 mg' }]);
});

test('does not offer the unrecorded dose of a medication that was then discontinued', () => {
  const medications = [
    { id: 'nightly', status: 'stopped', discontinuedAt: '2027-03-01T18:35:00Z' },
  ];

  const today = selectTodaysDoses(
    { ...buildLog([null]), medications },
    new Date('2027-03-01T23:40+05:00'),
  );

  expect(today).toEqual({ doses: [], otherMedications: [] });
});

test('does not count a dose that is still ahead', () => {
  const { doses } = buildLog(['taken', 'skipped', null, null]);

  expect(countDoses(doses, new Date('2027-03-04T09:00+05:00'))).toEqual({
    taken: 1,
    skipped: 1,
    unrecorded: 1,
    total: 3,
  });
});
