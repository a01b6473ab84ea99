import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Row, SectionHeader, Text } from '@/components';
import { getDisplayStatus } from '@/features/appointments/appointmentRules';
import { AppointmentStatusBadge } from '@/features/appointments/components/AppointmentStatusBadge';
import { MODE_ICONS, MODE_TONES } from '@/features/doctors/labels';
import { useNow } from '@/hooks/useNow';
import { formatTime, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

function AppointmentRow({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, patient, mode, start } = appointment;
  const status = getDisplayStatus(appointment, useNow());
  return (
    <ListItem
      icon={MODE_ICONS[mode]}
      tone={MODE_TONES[mode]}
      title={patient.name}
      onPress={() => navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id })}
    >
      <Row gap="sm" wrap>
        <Text variant="small" color="secondary">
          {joinDetails(formatTime(start), t(`modes.${mode}`))}
        </Text>
        {status !== 'confirmed' && <AppointmentStatusBadge appointment={appointment} />}
      </Row>
    </ListItem>
  );
}

export function TodaysAppointmentsSection({ appointments }) {
  const { t } = useTranslation('dashboards');
  return (
    <>
      <SectionHeader title={t('doctor.today')} />
      <ListCard>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </ListCard>
    </>
  );
}
