import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useNow } from '@/hooks/useNow';
import { ROUTES } from '@/navigation/routes';

import { useAppointmentsQuery } from '../api/appointmentQueries';
import { getDisplayStatus } from '../appointmentRules';
import { formatWeekdayTime } from '../formatAppointment';

/** The account's unpaid hold with this doctor, whose slot is missing from the open ones. */
export function HeldSlotNotice({ doctorId }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const now = useNow();
  const { data, isFetching, isFetchedAfterMount } = useAppointmentsQuery({ scope: 'upcoming' });
  const hold = data?.items.find(
    (appointment) =>
      appointment.doctorId === doctorId &&
      appointment.mode !== 'home' &&
      getDisplayStatus(appointment, now) === 'awaitingPayment',
  );
  // A cached list can still have the hold that a failed payment has just released.
  if (!hold || (isFetching && !isFetchedAfterMount)) return null;
  return (
    <Notice
      tone="warning"
      icon={Timer}
      message={t('booking.held', { time: formatWeekdayTime(hold.start) })}
      action={{
        label: t('booking.finishHeld'),
        onPress: () => navigation.replace(ROUTES.APPOINTMENT_DETAIL, { appointmentId: hold.id }),
      }}
    />
  );
}
