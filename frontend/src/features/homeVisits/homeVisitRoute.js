import { ROUTES } from '@/navigation/routes';

/**
 * The `[name, params]` of a subscriber's next screen: the request form with `homeVisit` as its
 * params, or the choice of a doctor when `homeVisit` is undefined.
 */
export function getHomeVisitRoute(homeVisit) {
  return homeVisit
    ? [ROUTES.HOME_VISIT_REQUEST, homeVisit]
    : [ROUTES.DOCTOR_SEARCH, { mode: 'home' }];
}
