import { StackActions } from '@react-navigation/native';

import { ROUTES } from '@/navigation/routes';
import { navigationRef } from '@/services/navigationRef';

function isShowingOtherRecord(routeName, params = {}) {
  const route = navigationRef.getCurrentRoute();
  return (
    route.name === routeName &&
    Object.entries(params).some(([name, value]) => route.params?.[name] !== value)
  );
}

/** Opens a stack screen or a tab. A user who is not yet verified or onboarded has no tabs. */
export function openTarget({ routeName, params }) {
  const stackRouteNames = navigationRef.isReady() ? navigationRef.getRootState().routeNames : [];
  const isStackScreen = stackRouteNames.includes(routeName);
  if (isStackScreen && isShowingOtherRecord(routeName, params)) {
    // navigate() would reuse the screen, whose open sheet or typed text belongs to the other record.
    navigationRef.dispatch(StackActions.push(routeName, params));
  } else if (isStackScreen) {
    navigationRef.navigate(routeName, params, { pop: routeName === ROUTES.TABS });
  } else if (stackRouteNames.includes(ROUTES.TABS)) {
    navigationRef.navigate(ROUTES.TABS, { screen: routeName, params }, { pop: true });
  }
}
