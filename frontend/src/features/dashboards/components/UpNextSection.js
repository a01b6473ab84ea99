import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  IconText,
  QueryView,
  Row,
  SectionHeader,
  SkeletonList,
  Text,
} from '@/components';
import { AllergyBadges } from '@/features/allergies/components/AllergyBadges';
import { useAppointmentsQuery } from '@/features/appointments/api/appointmentQueries';
import { CounterpartItem } from '@/features/appointments/components/CounterpartItem';
import { getCallPhase } from '@/features/calls/callWindow';
import { JoinCallButton } from '@/features/calls/components/JoinCallButton';
import { useNow } from '@/hooks/useNow';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { useNextPatientAlertsQuery } from '../api/dashboardQueries';

export function UpNextSection() {
  const { t } = useTranslation('dashboards');
  const navigation = useNavigation();
  const query = useAppointmentsQuery({ scope: 'confirmed', limit: 1 });
  const alerts = useNextPatientAlertsQuery().data;
  const emptyState = (
    <EmptyState
      isCompact
      icon={CalendarCheck}
      title={t('appointments:list.empty.upcoming')}
      message={t('appointments:list.emptyMessage.doctor')}
      action={{
        variant: 'tonal',
        label: t('appointments:list.emptyAction.doctor'),
        onPress: () => navigation.navigate(ROUTES.SCHEDULE),
      }}
    />
  );
  return (
    <>
      <SectionHeader
        title={t('doctor.upNext')}
        action={{
          label: t('doctor.allVisits'),
          onPress: () => navigation.navigate(ROUTES.DOCTOR_APPOINTMENTS),
        }}
      />
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={84} />} isCompact>
        {({ items: [appointment] }) => (
          <Card>
            {appointment ? (
              <NextAppointment appointment={appointment} alerts={alerts} />
            ) : (
              emptyState
            )}
          </Card>
        )}
      </QueryView>
    </>
  );
}

function NextAppointment({ appointment, alerts }) {
  const { t } = useTranslation('dashboards');
  const navigation = useNavigation();
  const now = useNow();
  const { id: appointmentId, patientId, mode, start, reason, address } = appointment;
  const openAppointment = () => navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId });
  return (
    <>
      <CounterpartItem appointment={appointment} avatarSize={52} onPress={openAppointment}>
        <Text variant="smallStrong" color="primary">
          {joinDetails(formatDateTime(start), t(`common:modes.${mode}`))}
        </Text>
      </CounterpartItem>
      {Boolean(reason) && (
        <Text variant="small" numberOfLines={2}>
          {reason}
        </Text>
      )}
      {Boolean(address) && <IconText icon={MapPin} text={address} />}
      {alerts?.patientId === patientId && <AllergyBadges summary={alerts.allergies} />}
      <Row gap="sm" align="stretch" wrap>
        <Button
          fill
          variant="tonal"
          label={t('appointments:detail.openRecord')}
          onPress={() => navigation.navigate(ROUTES.PATIENT_PROFILE, { patientId, appointmentId })}
        />
        {getCallPhase(appointment, now) === 'open' ? (
          <JoinCallButton fill appointment={appointment} />
        ) : (
          <Button fill label={t('doctor.openVisit')} onPress={openAppointment} />
        )}
      </Row>
    </>
  );
}
