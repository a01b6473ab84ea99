import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListItem,
  Notice,
  QueryScreen,
  Screen,
} from '@/components';
import { useOpenSlotsQuery } from '@/features/schedules/api/scheduleQueries';
import { useNow } from '@/hooks/useNow';
import { formatDateTime, formatDoctorName } from '@/i18n/format';
import { showToast } from '@/services/toasts';

import { useAppointmentActionMutation, useAppointmentQuery } from '../api/appointmentQueries';
import { getRefundDeadline, isWithinDeadline } from '../appointmentRules';
import { RefundTerms } from '../components/RefundTerms';
import { SlotPicker } from '../components/SlotPicker';
import { SlotsSkeleton } from '../components/SlotsSkeleton';
import { formatWeekdayTime } from '../formatAppointment';
import { useSlotSelection } from '../useSlotSelection';

function RescheduleForm({ appointment, navigation }) {
  const { t } = useTranslation('appointments');
  const now = useNow();
  const isRefundable = isWithinDeadline(appointment.refundableUntil, now);
  const selection = useSlotSelection(useOpenSlotsQuery(appointment.doctorId), appointment.mode);
  const { slot } = selection;
  const reschedule = useAppointmentActionMutation(appointment.id, 'reschedule', {
    onSuccess: () => showToast(t('reschedule.done')),
  });

  const isSent = reschedule.isPending || reschedule.isSuccess;
  if (!isSent && !isWithinDeadline(appointment.reschedulableUntil, now)) {
    return <RescheduleUnavailable appointment={appointment} navigation={navigation} />;
  }

  const footer = (
    <>
      {slot && <RefundTerms deadline={isRefundable ? getRefundDeadline(slot.start) : null} />}
      <Button
        size="large"
        label={
          slot ? t('reschedule.submit', { time: formatWeekdayTime(slot.start) }) : t('slots.choose')
        }
        isDisabled={!slot}
        isLoading={isSent}
        onPress={() => reschedule.mutate({ start: slot.start }, { onSuccess: navigation.goBack })}
      />
    </>
  );
  return (
    <Screen title={t('reschedule.title')} offlineMessage={t('booking.offline')} footer={footer}>
      <Card>
        <ListItem
          isFlush
          leading={<Avatar name={appointment.doctor.name} />}
          title={formatDoctorName(appointment.doctor.name)}
          subtitle={t('reschedule.current', { time: formatDateTime(appointment.start) })}
        />
        <Notice icon={CalendarClock} message={t('terms.rescheduling')} />
      </Card>
      <SlotPicker selection={selection} />
    </Screen>
  );
}

/** Also shows after a move whose reply was lost, so it states the current time. */
function RescheduleUnavailable({ appointment, navigation }) {
  const { t } = useTranslation('appointments');
  return (
    <Screen title={t('reschedule.title')}>
      <EmptyState
        icon={CalendarClock}
        tone="info"
        title={
          appointment.status === 'confirmed'
            ? t('reschedule.current', { time: formatDateTime(appointment.start) })
            : t('reschedule.unavailable')
        }
        message={t('errors.reschedule_not_allowed')}
        action={{ label: t('viewVisit'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

export function RescheduleScreen({ navigation, route }) {
  const { t } = useTranslation('appointments');
  const query = useAppointmentQuery(route.params.appointmentId);
  return (
    <QueryScreen
      query={query}
      title={t('reschedule.title')}
      offlineMessage={t('booking.offline')}
      skeleton={<SlotsSkeleton hasDoctorCard />}
    >
      {(appointment) => <RescheduleForm appointment={appointment} navigation={navigation} />}
    </QueryScreen>
  );
}
