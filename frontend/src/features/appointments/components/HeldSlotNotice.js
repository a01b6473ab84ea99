import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { formatWeekdayTime } from '../formatAppointment';

export function HeldSlotNotice({ hold }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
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
