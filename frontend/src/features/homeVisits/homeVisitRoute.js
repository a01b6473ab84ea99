import { ROUTES } from '@/navigation/routes';

/**
 * The `[name, params]` of a subscriber's next screen: the request form, or first the doctor search
 * when `homeVisit` has no `doctorId`.
 * @param {{ doctorId?: string, patientId?: string, address?: string, reason?: string }} [homeVisit]
 *   The initial values of the form.
 */
export function getHomeVisitRoute(homeVisit) {
  return homeVisit?.doctorId
    ? [ROUTES.HOME_VISIT_REQUEST, homeVisit]
    : [ROUTES.DOCTOR_SEARCH, { mode: 'home', appointmentDraft: homeVisit }];
}
