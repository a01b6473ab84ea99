import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, ListItem, QueryView, Row, SkeletonList, Text } from '@/components';
import { getCallPhase } from '@/features/calls/callWindow';
import { JoinCallButton } from '@/features/calls/components/JoinCallButton';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { AppointmentNotice } from './AppointmentNotice';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';
import { CounterpartItem } from './CounterpartItem';
import { PayButton } from './PayButton';
import { PaymentTerms } from './PaymentTerms';
import { useAppointmentsQuery } from '../api/appointmentQueries';
import { getDisplayStatus } from '../appointmentRules';
import { formatAppointmentTime, formatTimeUntil } from '../formatAppointment';

function UpcomingAppointment({ appointment }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const now = useNow();
  const status = getDisplayStatus(appointment, now);
  const openDetail = () =>
    navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId: appointment.id });

  function renderAction() {
    if (getCallPhase(appointment, now) === 'open')
      return <JoinCallButton appointment={appointment} />;
    if (status === 'awaitingPayment') {
      return (
        <>
          <AppointmentNotice appointment={appointment} now={now} />
          <PaymentTerms start={appointment.start} />
          <PayButton appointment={appointment} />
        </>
      );
    }
    return <Button variant="tonal" label={t('viewVisit')} onPress={openDetail} />;
  }

  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="smallStrong" color="secondary">
          {t('next.title')}
        </Text>
        {status === 'confirmed' ? (
          <Badge icon={Clock} tone="success" label={formatTimeUntil(appointment.start, now)} />
        ) : (
          <AppointmentStatusBadge appointment={appointment} />
        )}
      </Row>
      <CounterpartItem appointment={appointment} avatarSize={56} onPress={openDetail}>
        <Text variant="small" color="secondary">
          {joinDetails(t(`common:modes.${appointment.mode}`), formatAppointmentTime(appointment))}
        </Text>
      </CounterpartItem>
      {renderAction()}
    </Card>
  );
}

function NoAppointment() {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  return (
    <Card>
      <ListItem
        isFlush
        icon={CalendarHeart}
        title={t('list.empty.upcoming')}
        subtitle={t('next.emptyMessage')}
      />
      <Button
        label={t('booking.title')}
        onPress={() => navigation.navigate(ROUTES.DOCTOR_SEARCH)}
      />
    </Card>
  );
}

export function NextAppointmentCard({ patientId }) {
  const query = useAppointmentsQuery({ scope: 'upcoming', patientId, limit: 1 });
  return (
    <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={88} />} isCompact>
      {({ items: [appointment] }) =>
        appointment ? <UpcomingAppointment appointment={appointment} /> : <NoAppointment />
      }
    </QueryView>
  );
}
