import { calculateNewEnd, calculateSavingPercent, hasHomeVisitPlan } from './planRules';

const MONTHLY = { pricePkr: 990, periodDays: 30, includesHomeVisit: true };
const ACTIVE = { status: 'active', includesHomeVisit: true, endsAt: '2027-03-31T04:00:00Z' };
const NOW = new Date('2027-03-20T04:00:00Z');

test.each([
  [true, ACTIVE],
  [false, { ...ACTIVE, status: 'cancelled' }],
  [false, { ...ACTIVE, includesHomeVisit: false }],
])('eligibility for home visits is %s with %j', (expected, subscription) => {
  expect(hasHomeVisitPlan([subscription])).toBe(expected);
});

test('an early renewal counts from the current end', () => {
  expect(calculateNewEnd(MONTHLY, [ACTIVE], NOW)).toEqual(new Date('2027-04-30T04:00:00Z'));
});

test('a first purchase counts from now', () => {
  expect(calculateNewEnd(MONTHLY, [], NOW)).toEqual(new Date('2027-04-19T04:00:00Z'));
});

test('a saving compares only plans with the same benefit', () => {
  const quarterly = { ...MONTHLY, pricePkr: 2490, periodDays: 90 };
  const basic = { pricePkr: 5000, periodDays: 30, includesHomeVisit: false };

  expect(calculateSavingPercent(quarterly, [MONTHLY, quarterly, basic])).toBe(16);
});
