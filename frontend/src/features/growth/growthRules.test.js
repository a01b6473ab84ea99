import { catalogues } from '@/locales';

import { buildAgeAxis, listPercentileCurves } from './growthCurves';
import { assessGrowthPoint, listGrowthPoints } from './growthPoints';
import { findChecklistIndex, MILESTONE_CHECKLISTS } from './milestoneChecklists';
import { convertVitalsToEntries } from './vitalEntries';
import { calculatePercentile, calculateZScore } from './zScores';

const GIRL = { dob: '2025-01-01', sex: 'female' };

describe('z-scores', () => {
  test.each([
    ['female', -2.05],
    ['male', -2.9],
  ])('7.0 kg at 365 days for a %s child is %d', (sex, expected) => {
    expect(calculateZScore({ indicator: 'weight', sex, ageDays: 365 }, 7)).toBeCloseTo(expected, 2);
  });

  // The measurements are points of WHO's published SD curves.
  test.each([
    ['bmi', 'female', 1857, 10.793, -4],
    ['bmi', 'male', 6940, 41.317, 4],
    ['height', 'male', 2922, 115.969, -2],
    ['height', 'female', 6940, 189.318, 4],
    ['head', 'male', 0, 34.46, 0],
  ])('%s of a %s child at %d days: %d is %d', (indicator, sex, ageDays, measurement, expected) => {
    expect(calculateZScore({ indicator, sex, ageDays }, measurement)).toBeCloseTo(expected, 1);
  });

  test.each([
    { indicator: 'head', sex: 'male', ageDays: 1900 },
    { indicator: 'weight', sex: 'female', ageDays: 3700 },
    { indicator: 'weight', sex: 'other', ageDays: 365 },
  ])('there is no score for %j', (curvePoint) => {
    expect(calculateZScore(curvePoint, 40)).toBeNull();
  });

  test.each([
    [-1.881, 3],
    [0, 50],
    [1.036, 85],
  ])('z %d is percentile %d', (z, expected) => {
    expect(calculatePercentile(z)).toBeCloseTo(expected, 1);
  });
});

describe('points', () => {
  const entries = [
    { date: '2026-01-01', weightKg: 9, headCm: 45 },
    { date: '2025-01-01', weightKg: 3.2, headCm: 34 },
    { date: '2025-07-01', weightKg: 7.3, headCm: null },
  ];
  const listAges = (indicator) =>
    listGrowthPoints(entries, GIRL, indicator).map((point) => point.ageDays);

  test('are sorted by age, from day 0', () => {
    expect(listAges('weight')).toEqual([0, 181, 365]);
  });

  test('omit an entry without the measurement', () => {
    expect(listAges('head')).toEqual([0, 365]);
  });

  test.each([
    ['2025-09-01', 'standing', 85],
    ['2027-01-01', 'standing', 85.7],
    ['2027-01-01', 'lying', 85],
    ['2027-01-02', 'lying', 84.3],
    ['2027-01-02', null, 85],
  ])('85 cm on %s measured %s is plotted as %d', (date, position, expected) => {
    const [point] = listGrowthPoints([{ date, heightCm: 85, position }], GIRL, 'height');

    expect(point.value).toBeCloseTo(expected);
  });
});

test.each([
  ['weight', 365, -2, 'usual'],
  ['weight', 365, -2.05, 'below'],
  ['weight', 365, -5.5, 'farBelow'],
  ['weight', 365, 5.5, 'implausible'],
  ['head', 365, -5.5, 'implausible'],
  ['bmi', 365, 1.5, 'usual'],
  ['bmi', 3000, 1.5, 'above'],
])('%s at %d days with z %d is %s', (indicator, ageDays, z, expected) => {
  expect(assessGrowthPoint({ indicator, ageDays, z })).toBe(expected);
});

test.each([0, 730, 1826, 6950])('every curve can be drawn for a child of %d days', (ageDays) => {
  for (const indicator of ['weight', 'height', 'head', 'bmi']) {
    const curvePoint = { indicator, sex: 'male', ageDays };

    const curves = listPercentileCurves(curvePoint, buildAgeAxis(curvePoint, []).domain);

    expect(curves.filter(({ points }) => points.every(({ y }) => y > 0))).toHaveLength(5);
  }
});

test.each([
  [0, 2],
  [17, 15],
  [18, 18],
  [100, 60],
])('a child of %d months starts on the checklist for %d months', (ageMonths, expected) => {
  expect(MILESTONE_CHECKLISTS[findChecklistIndex(ageMonths)].ageMonths).toBe(expected);
});

test("a day's latest weight and height vitals form one entry, in kg and cm", () => {
  const vitals = [
    { type: 'weight', value: 15.2, unit: 'kg', takenAt: '2027-03-01T10:00:00Z' },
    { type: 'weight', value: 15, unit: 'kg', takenAt: '2027-03-01T04:00:00Z' },
    { type: 'height', value: 40, unit: 'in', takenAt: '2027-02-28T19:00:00Z' },
  ];

  expect(convertVitalsToEntries(vitals)).toMatchObject([
    { date: '2027-03-01', weightKg: 15.2, heightCm: 101.6 },
  ]);
});

test('every milestone has a wording', () => {
  expect(MILESTONE_CHECKLISTS.flatMap(({ names }) => names)).toEqual(
    Object.keys(catalogues.en.growth.milestones),
  );
});
