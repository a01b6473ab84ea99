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
      { id: 'nightly', status: 'ongoing' },
      { id: 'as-needed', status: 'ongoing' },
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

test('lists an ongoing medication that has no dose today', () => {
  const { otherMedications } = selectTodaysDoses(
    buildLog([null]),
    new Date('2027-03-01T09:00+05:00'),
  );

  expect(otherMedications).toMatchObject([{ id: 'as-needed' }]);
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
