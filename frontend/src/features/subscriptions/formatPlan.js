import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';

/** `30 days · Doctor at Home`. */
export function formatPlanTerms({ periodDays, includesHomeVisit }) {
  return joinDetails(
    i18n.t('format.days', { count: periodDays }),
    i18n.t(includesHomeVisit ? 'homeVisits:title' : 'subscriptions:noHomeVisits'),
  );
}
