import { queryClient } from '@/services/queryClient';
import { storeRecord } from '@/services/recordCache';

import { storeLatestVital } from './vitalQueries';

const LATEST_PATH = '/patients/amna/vitals/latest';
const WEIGHT = { id: 'weight', patientId: 'amna', type: 'weight', takenAt: '2027-03-02T05:00:00Z' };

const listLatestIds = () =>
  queryClient.getQueryData(['record', LATEST_PATH, {}]).items.map(({ id }) => id);

beforeEach(() => storeRecord(LATEST_PATH, { items: [WEIGHT] }));
afterEach(() => queryClient.clear());

test('a newer vital replaces the latest of its type', () => {
  storeLatestVital({ ...WEIGHT, id: 'newer', takenAt: '2027-03-03T05:00:00Z' });

  expect(listLatestIds()).toEqual(['newer']);
});

test('a backdated vital does not replace the latest of its type', () => {
  storeLatestVital({ ...WEIGHT, id: 'older', takenAt: '2027-03-01T05:00:00Z' });

  expect(listLatestIds()).toEqual(['weight']);
});

test('a vital of another type is added', () => {
  storeLatestVital({ ...WEIGHT, id: 'height', type: 'height' });

  expect(listLatestIds()).toEqual(['weight', 'height']);
});
