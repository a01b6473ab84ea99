import { useNavigation } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Card, IconText, QueryView, SectionHeader, Text } from '@/components';
import { useAppointmentsQuery } from '@/features/appointments/api/appointmentQueries';
import { AppointmentCard } from '@/features/appointments/components/AppointmentCard';
import { CounterpartItem } from '@/features/appointments/components/CounterpartItem';
import { formatAppointmentTime } from '@/features/appointments/formatAppointment';
import { ROUTES } from '@/navigation/routes';

import { AnswerButtons } from './AnswerButtons';

function RequestCard({ appointment }) {
  const navigation = useNavigation();
  const { id, address, reason } = appointment;
  return (
    <Card>
      <CounterpartItem
        appointment={appointment}
        icon={HousePlus}
        tone="accent"
        onPress={() => navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id })}
      >
        <Text variant="smallStrong" color="accent">
          {formatAppointmentTime(appointment)}
        </Text>
      </CounterpartItem>
      <Text variant="small">{reason}</Text>
      <IconText icon={MapPin} text={address} />
      <AnswerButtons appointment={appointment} />
    </Card>
  );
}

/** A doctor's home visits that await an answer or a payment. Without any it renders nothing. */
export function HomeVisitRequestsSection() {
  const { t } = useTranslation('homeVisits');
  const query = useAppointmentsQuery({ scope: 'home_requests' });
  const requestCount = query.data?.items.length;
  if (query.isLoading || requestCount === 0) return null;
  return (
    <>
      <SectionHeader title={t('requests', { count: requestCount ?? 0 })} />
      <QueryView query={query} isCompact>
        {({ items }) =>
          items.map((appointment) =>
            appointment.requestExpiresAt ? (
              <RequestCard key={appointment.id} appointment={appointment} />
            ) : (
              <AppointmentCard key={appointment.id} appointment={appointment} />
            ),
          )
        }
      </QueryView>
    </>
  );
}
