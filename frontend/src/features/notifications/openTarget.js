import { ROUTES } from '@/navigation/routes';
import { navigationRef } from '@/services/navigationRef';

/** Opens a stack screen or a tab. A user who is not yet verified or onboarded has no tabs. */
export function openTarget({ routeName, params }) {
  const stackState = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  if (stackState?.routeNames.includes(routeName)) {
    navigationRef.navigate(routeName, params, { pop: routeName === ROUTES.TABS });
  } else if (stackState?.routeNames.includes(ROUTES.TABS)) {
    navigationRef.navigate(ROUTES.TABS, { screen: routeName, params }, { pop: true });
  }
}
