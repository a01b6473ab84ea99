import Video from 'lucide-react-native/icons/video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen, SkeletonList } from '@/components';
import { useAppointmentQuery } from '@/features/appointments/api/appointmentQueries';
import { formatDoctorName } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';

import { endCall, startDeviceCheck, stopDeviceCheck } from '../activeCall';
import { selectIsJoined, useCallStore } from '../callStore';
import { CallEnded } from '../components/CallEnded';
import { DeviceCheck } from '../components/DeviceCheck';
import { JoinedCall } from '../components/JoinedCall';

function getOtherParticipant({ doctor, patient }, role) {
  return role === 'doctor'
    ? { name: patient.name, displayName: patient.name }
    : { name: doctor.name, displayName: formatDoctorName(doctor.name) };
}

export function CallScreen({ route }) {
  const { t } = useTranslation('calls');
  const { appointmentId } = route.params;
  const { role } = useCurrentUser();
  const query = useAppointmentQuery(appointmentId);
  const call = useCallStore();
  const isInAnotherCall = selectIsJoined(call) && call.appointmentId !== appointmentId;

  useEffect(() => {
    startDeviceCheck(appointmentId);
    return stopDeviceCheck;
  }, [appointmentId]);

  function leaveOtherCall() {
    endCall();
    startDeviceCheck(appointmentId);
  }

  if (!query.data || isInAnotherCall) {
    return (
      <Screen title={t('title')}>
        <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={320} />}>
          {() => (
            <EmptyState
              icon={Video}
              title={t('otherCall.title')}
              message={t('otherCall.message')}
              action={{ label: t('otherCall.leave'), variant: 'danger', onPress: leaveOtherCall }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const participant = getOtherParticipant(query.data, role);
  if (selectIsJoined(call))
    return <JoinedCall appointment={query.data} participant={participant} />;
  if (call.status === 'ended')
    return <CallEnded appointmentId={appointmentId} reason={call.endReason} />;
  return <DeviceCheck participant={participant} />;
}
