import { useNavigation } from '@react-navigation/native';

import { useSubscriptionsQuery } from '@/features/subscriptions/api/subscriptionQueries';
import { hasHomeVisitPlan } from '@/features/subscriptions/planRules';
import { ROUTES } from '@/navigation/routes';

import { getHomeVisitRoute } from './homeVisitRoute';

/** Returns a function that opens `getHomeVisitRoute(homeVisit)`, through Plans without a plan. */
export function useOpenDoctorAtHome() {
  const navigation = useNavigation();
  const { data } = useSubscriptionsQuery();
  return function openDoctorAtHome(homeVisit) {
    if (hasHomeVisitPlan(data?.items)) navigation.navigate(...getHomeVisitRoute(homeVisit));
    else navigation.navigate(ROUTES.PLANS, { homeVisit });
  };
}
