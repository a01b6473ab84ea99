import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';

import { IconText, Stack } from '@/components';

import { RefundTerms } from './RefundTerms';
import { getRefundDeadline } from '../appointmentRules';

/** What the patient agrees to by paying for a visit at `start`. */
export function PaymentTerms({ start }) {
  const { t } = useTranslation('appointments');
  return (
    <Stack gap="xs">
      <RefundTerms deadline={getRefundDeadline(start)} />
      <IconText variant="caption" icon={LockKeyhole} text={t('terms.consent')} />
    </Stack>
  );
}
