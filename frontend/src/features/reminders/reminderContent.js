import { i18n } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { HOUR_MS } from '@/utils/dates';

/** A reminder's text and the screen that it opens. It names no drug, dose or person. */
export function buildReminderContent({ kind, refId, fireAt, dueAt }) {
  const t = i18n.getFixedT(null, 'reminders', 'content');
  if (kind === 'renewal') return { title: t('renewalTitle'), body: t('renewalBody'), data: {} };

  const time = formatTime(dueAt);
  if (kind === 'medication') {
    return {
      title: t('medicationTitle'),
      body: t('medicationBody', { time }),
      data: { routeName: ROUTES.TODAYS_DOSES, params: { patientId: refId } },
    };
  }
  const isDayBefore = Date.parse(dueAt) - Date.parse(fireAt) > HOUR_MS;
  return {
    title: t(isDayBefore ? 'appointmentTomorrowTitle' : 'appointmentSoonTitle'),
    body: t('appointmentBody', { time }),
    data: { routeName: ROUTES.APPOINTMENT_DETAIL, params: { appointmentId: refId } },
  };
}
