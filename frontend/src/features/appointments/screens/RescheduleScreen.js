import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, ListItem, Notice, QueryScreen, Screen } from '@/components';
import { useNow } from '@/hooks/useNow';
import { formatDateTime, formatDoctorName } from '@/i18n/format';
import { showToast } from '@/services/toasts';

import { useAppointmentActionMutation, useAppointmentQuery } from '../api/appointmentQueries';
import { getRefundDeadline, isWithinDeadline } from '../appointmentRules';
import { RefundTerms } from '../components/RefundTerms';
import { SlotPicker } from '../components/SlotPicker';
import { useSlotSelection } from '../useSlotSelection';

function RescheduleForm({ appointment, navigation }) {
  const { t } = useTranslation('appointments');
  const isRefundable = isWithinDeadline(appointment.refundableUntil, useNow());
  const selection = useSlotSelection(appointment.doctorId, appointment.mode);
  const { slot } = selection;
  const reschedule = useAppointmentActionMutation(appointment.id, 'reschedule', {
    onSuccess() {
      showToast(t('reschedule.done'));
      navigation.goBack();
    },
  });

  const footer = (
    <>
      {slot && <RefundTerms deadline={isRefundable ? getRefundDeadline(slot.start) : null} />}
      <Button
        size="large"
        label={
          slot ? t('reschedule.submit', { time: formatDateTime(slot.start) }) : t('slots.choose')
        }
        isDisabled={!slot}
        isLoading={reschedule.isPending}
        onPress={() => reschedule.mutate({ start: slot.start })}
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

export function RescheduleScreen({ navigation, route }) {
  const { t } = useTranslation('appointments');
  const query = useAppointmentQuery(route.params.appointmentId);
  return (
    <QueryScreen query={query} title={t('reschedule.title')}>
      {(appointment) => <RescheduleForm appointment={appointment} navigation={navigation} />}
    </QueryScreen>
  );
}
