import { DAY_MS } from '@/utils/dates';

export function hasHomeVisitPlan(subscriptions = []) {
  return subscriptions.some(
    ({ status, includesHomeVisit }) => status === 'active' && includesHomeVisit,
  );
}

/** A purchase extends the active subscription that has the same benefit. */
export function calculateNewEnd(plan, subscriptions, now) {
  const extended = subscriptions.find(
    ({ status, includesHomeVisit }) =>
      status === 'active' && includesHomeVisit === plan.includesHomeVisit,
  );
  return new Date(new Date(extended?.endsAt ?? now).getTime() + plan.periodDays * DAY_MS);
}

/** The saving per day against the most expensive plan with the same benefit, rounded down. */
export function calculateSavingPercent(plan, plans) {
  const getDailyPrice = ({ pricePkr, periodDays }) => pricePkr / periodDays;
  const comparablePlans = plans.filter(
    ({ includesHomeVisit }) => includesHomeVisit === plan.includesHomeVisit,
  );
  return Math.floor(
    100 * (1 - getDailyPrice(plan) / Math.max(...comparablePlans.map(getDailyPrice))),
  );
}
