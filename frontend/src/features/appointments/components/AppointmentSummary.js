import Calendar from 'lucide-react-native/icons/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListItem } from '@/components';
import { MODE_ICONS } from '@/features/doctors/labels';
import { joinDetails } from '@/i18n/format';

import { CounterpartItem } from './CounterpartItem';
import { formatAppointmentTime, formatLocalTime } from '../formatAppointment';

/** Who, when, where and why. `children` follow inside the same card. */
export function AppointmentSummary({ appointment, children }) {
  const { t } = useTranslation('appointments');
  const { mode, reason, durationMin, requestExpiresAt } = appointment;
  const addressByMode = { clinic: appointment.doctor.clinicAddress, home: appointment.address };
  const duration = requestExpiresAt
    ? t('detail.preferredWindow')
    : t('common:format.minutes', { count: durationMin });
  return (
    <Card>
      <CounterpartItem appointment={appointment} />
      <Divider />
      <ListItem
        isFlush
        icon={Calendar}
        title={formatAppointmentTime(appointment)}
        subtitle={joinDetails(duration, formatLocalTime(appointment.start))}
      />
      <ListItem
        isFlush
        icon={MODE_ICONS[mode]}
        tone="info"
        title={t(`detail.modes.${mode}`)}
        subtitle={addressByMode[mode]}
      />
      {Boolean(reason) && (
        <ListItem
          isFlush
          icon={FileText}
          tone="accent"
          title={t('common:fields.reason')}
          subtitle={reason}
        />
      )}
      {children}
    </Card>
  );
}
