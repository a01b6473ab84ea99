import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components';
import { useNow } from '@/hooks/useNow';

import { isWithinDeadline } from '../appointmentRules';
import { formatWeekdayTime } from '../formatAppointment';

/** What the patient's cancellation would refund. `deadline` is null when nothing would be. */
export function RefundTerms({ deadline }) {
  const { t } = useTranslation('appointments');
  const now = useNow();
  if (!isWithinDeadline(deadline, now)) {
    return (
      <IconText variant="caption" color="warning" icon={CircleAlert} text={t('terms.noRefund')} />
    );
  }
  const text = t('terms.refundUntil', { time: formatWeekdayTime(deadline) });
  return <IconText variant="caption" icon={ShieldCheck} text={text} />;
}
