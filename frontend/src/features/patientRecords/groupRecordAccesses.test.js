import { groupRecordAccesses } from './groupRecordAccesses';

function buildAccess(at, details) {
  return {
    actorId: 'doctor',
    action: 'read',
    recordType: 'vital',
    isDenied: false,
    at,
    ...details,
  };
}

test("lists each record type once for each outcome of a professional's day", () => {
  const groups = groupRecordAccesses([
    buildAccess('2027-03-01T09:00:00Z', { isDenied: true }),
    buildAccess('2027-03-01T06:00:00Z', { action: 'create', recordType: 'lab_order' }),
    buildAccess('2027-03-01T05:30:00Z'),
    buildAccess('2027-03-01T05:00:00Z'),
  ]);

  expect(groups).toMatchObject([
    {
      firstAt: '2027-03-01T05:00:00Z',
      lastAt: '2027-03-01T09:00:00Z',
      recordTypes: { viewed: ['vital'], changed: ['lab_order'], denied: ['vital'] },
    },
  ]);
});

test('starts a new group at midnight in Pakistan', () => {
  const accesses = [buildAccess('2027-03-01T19:00:00Z'), buildAccess('2027-03-01T18:59:00Z')];

  expect(groupRecordAccesses(accesses)).toHaveLength(2);
});

test('keeps two professionals apart', () => {
  const at = '2027-03-01T05:00:00Z';

  expect(
    groupRecordAccesses([buildAccess(at), buildAccess(at, { actorId: 'pharmacist' })]),
  ).toHaveLength(2);
});
