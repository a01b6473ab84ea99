import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { formatTime } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';

import { getDisplayStatus } from '../appointmentRules';
import { formatWeekdayTime } from '../formatAppointment';

function describeState(appointment, role, now) {
  const { cancellationReason, reportStatus, holdExpiresAt, requestExpiresAt } = appointment;
  if (cancellationReason)
    return { tone: 'neutral', key: `cancellationReasons.${cancellationReason}` };
  if (reportStatus) return { tone: 'info', key: `report.statuses.${reportStatus}` };

  const status = getDisplayStatus(appointment, now);
  const key = `notices.${status}.${role}`;
  if (status === 'awaitingAnswer')
    return { tone: 'accent', key, time: formatWeekdayTime(requestExpiresAt) };
  if (status === 'awaitingPayment')
    return { tone: 'warning', key, time: formatTime(holdExpiresAt) };
  return status === 'overdue' || status === 'no_show' ? { tone: 'warning', key } : null;
}

/** Says why an appointment ended, or what it is waiting for. */
export function AppointmentNotice({ appointment, now }) {
  const { t } = useTranslation('appointments');
  const { role } = useCurrentUser();
  const state = describeState(appointment, role, now);
  return (
    state && (
      <Notice tone={state.tone} message={t(state.key, { time: state.time, context: role })} />
    )
  );
}
