import { useIsFocused } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryScreen, Screen, SkeletonList } from '@/components';
import { useAppointmentQuery } from '@/features/appointments/api/appointmentQueries';
import { formatDoctorName } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';

import { endCall, startDeviceCheck, stopDeviceCheck, switchToAppointment } from '../activeCall';
import { selectIsJoined, useCallStore } from '../callStore';
import { CallEnded } from '../components/CallEnded';
import { DeviceCheck } from '../components/DeviceCheck';
import { JoinedCall } from '../components/JoinedCall';

function getOtherParticipant({ doctor, patient }, role) {
  return role === 'doctor'
    ? { name: patient.name, displayName: patient.name }
    : { name: doctor.name, displayName: formatDoctorName(doctor.name) };
}

function OtherCallInProgress() {
  const { t } = useTranslation('calls');
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={Video}
        title={t('otherCall.title')}
        message={t('otherCall.message')}
        action={{ label: t('otherCall.leave'), variant: 'danger', onPress: () => endCall() }}
      />
    </Screen>
  );
}

function AppointmentCall({ appointment }) {
  const appointmentId = appointment.id;
  const participant = getOtherParticipant(appointment, useCurrentUser().role);
  const isFocused = useIsFocused();
  const call = useCallStore();
  const isJoined = selectIsJoined(call);
  const isOtherCall = call.appointmentId !== appointmentId;

  useEffect(() => {
    startDeviceCheck(appointmentId);
    return stopDeviceCheck;
  }, [appointmentId]);

  // After another appointment's call ends, only the focused screen may open the devices.
  useEffect(() => {
    if (isFocused && !isJoined) switchToAppointment(appointmentId);
  }, [appointmentId, isFocused, isJoined]);

  if (call.status === 'ended' && !isOtherCall) {
    return <CallEnded appointmentId={appointmentId} reason={call.endReason} />;
  }
  if (!isJoined) return <DeviceCheck participant={participant} />;
  if (isOtherCall) return <OtherCallInProgress />;
  return <JoinedCall appointment={appointment} participant={participant} />;
}

export function CallScreen({ route }) {
  const { t } = useTranslation('calls');
  return (
    <QueryScreen
      query={useAppointmentQuery(route.params.appointmentId)}
      title={t('title')}
      skeleton={<SkeletonList count={1} bodyHeight={320} />}
    >
      {(appointment) => <AppointmentCall appointment={appointment} />}
    </QueryScreen>
  );
}
