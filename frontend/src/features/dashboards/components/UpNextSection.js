import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListItem,
  QueryView,
  Row,
  SectionHeader,
  SkeletonList,
  Text,
} from '@/components';
import { AllergyBadges } from '@/features/allergies/components/AllergyBadges';
import { useAppointmentsQuery } from '@/features/appointments/api/appointmentQueries';
import { isCallOpen } from '@/features/calls/callWindow';
import { JoinCallButton } from '@/features/calls/components/JoinCallButton';
import { formatAgeAndSex } from '@/features/patients/formatPatient';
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
      title={t('doctor.emptyTitle')}
      message={t('doctor.emptyMessage')}
      action={{
        variant: 'tonal',
        label: t('doctor.emptyAction'),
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
            {appointment ? <NextVisit appointment={appointment} alerts={alerts} /> : emptyState}
          </Card>
        )}
      </QueryView>
    </>
  );
}

function NextVisit({ appointment, alerts }) {
  const { t } = useTranslation('dashboards');
  const navigation = useNavigation();
  const now = useNow();
  const { id: appointmentId, patientId, patient, mode, start, reason } = appointment;
  const openAppointment = () => navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId });
  return (
    <>
      <ListItem
        isFlush
        leading={<Avatar name={patient.name} size={52} />}
        title={patient.name}
        subtitle={formatAgeAndSex(patient)}
        onPress={openAppointment}
      >
        <Text variant="smallStrong" color="primary">
          {joinDetails(formatDateTime(start), t(`common:modes.${mode}`))}
        </Text>
      </ListItem>
      {Boolean(reason) && (
        <Text variant="small" numberOfLines={2}>
          {reason}
        </Text>
      )}
      {alerts?.patientId === patientId && <AllergyBadges summary={alerts.allergies} />}
      <Row gap="sm" align="stretch">
        <Button
          fill
          variant="tonal"
          label={t('doctor.openRecord')}
          onPress={() => navigation.navigate(ROUTES.PATIENT_PROFILE, { patientId, appointmentId })}
        />
        {isCallOpen(appointment, now) ? (
          <JoinCallButton fill appointment={appointment} />
        ) : (
          <Button fill label={t('doctor.openVisit')} onPress={openAppointment} />
        )}
      </Row>
    </>
  );
}
