import { StackActions } from '@react-navigation/native';

import { ROUTES } from '@/navigation/routes';
import { navigationRef } from '@/services/navigationRef';

/** Opens a stack screen or a tab. It does nothing when the user has no such screen. */
export function openTarget({ routeName, params }) {
  const stackState = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  if (stackState?.routeNames.includes(routeName)) {
    navigationRef.navigate(routeName, params, { pop: routeName === ROUTES.TABS });
  } else if (stackState?.routes[0].state?.routeNames?.includes(routeName)) {
    navigationRef.dispatch(StackActions.popTo(ROUTES.TABS, { screen: routeName, params }));
  }
}
