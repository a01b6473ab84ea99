import { useNavigation } from '@react-navigation/native';

import { useSubscriptionsQuery } from '@/features/subscriptions/api/subscriptionQueries';
import { hasHomeVisitPlan } from '@/features/subscriptions/planRules';
import { ROUTES } from '@/navigation/routes';

/** Returns a function that opens the doctors who make home visits, or Plans without a plan. */
export function useOpenDoctorAtHome() {
  const navigation = useNavigation();
  const { data } = useSubscriptionsQuery();
  return function openDoctorAtHome() {
    if (hasHomeVisitPlan(data?.items)) navigation.navigate(ROUTES.DOCTOR_SEARCH, { mode: 'home' });
    else navigation.navigate(ROUTES.PLANS);
  };
}
