import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import { useNow } from '@/hooks/useNow';

import { getDisplayStatus } from '../appointmentRules';

const BADGES = {
  awaitingAnswer: { icon: Hourglass, tone: 'accent' },
  awaitingPayment: { icon: Wallet, tone: 'warning' },
  confirmed: { icon: CircleCheck, tone: 'success' },
  overdue: { icon: Hourglass, tone: 'warning' },
  completed: { icon: Check, tone: 'info' },
  no_show: { icon: UserX, tone: 'danger' },
  cancelled: { icon: X },
  declined: { icon: X },
  expired: { icon: TimerOff },
};

export function AppointmentStatusBadge({ appointment }) {
  const { t } = useTranslation('appointments');
  const status = getDisplayStatus(appointment, useNow());
  return <Badge label={t(`statuses.${status}`)} {...BADGES[status]} />;
}
