import { useNavigation } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Card, IconText, ListItem, QueryView, SectionHeader, Text } from '@/components';
import { useAppointmentsQuery } from '@/features/appointments/api/appointmentQueries';
import { AppointmentCard } from '@/features/appointments/components/AppointmentCard';
import { formatAppointmentTime } from '@/features/appointments/formatAppointment';
import { isolateText } from '@/i18n';
import { formatAge, joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { AnswerButtons } from './AnswerButtons';

function RequestCard({ appointment }) {
  const navigation = useNavigation();
  const { id, patient, address, reason } = appointment;
  return (
    <Card>
      <ListItem
        isFlush
        icon={HousePlus}
        tone="accent"
        title={joinList([patient.name, formatAge(patient.dob)])}
        subtitle={formatAppointmentTime(appointment)}
        onPress={() => navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id })}
      />
      <Text variant="small">{isolateText(reason)}</Text>
      <IconText icon={MapPin} text={isolateText(address)} />
      <AnswerButtons appointment={appointment} />
    </Card>
  );
}

/** A doctor's home visits that await an answer or a payment. Without any it renders nothing. */
export function HomeVisitRequestsSection() {
  const { t } = useTranslation('homeVisits');
  const query = useAppointmentsQuery({ scope: 'home_requests' });
  return (
    <QueryView query={query} skeleton={null} isCompact>
      {({ items }) => (
        <>
          {items.length > 0 && <SectionHeader title={t('requests', { count: items.length })} />}
          {items.map((appointment) =>
            appointment.requestExpiresAt ? (
              <RequestCard key={appointment.id} appointment={appointment} />
            ) : (
              <AppointmentCard key={appointment.id} appointment={appointment} />
            ),
          )}
        </>
      )}
    </QueryView>
  );
}
