import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';

const TONES = {
  pending: 'warning',
  paid: 'success',
  failed: 'danger',
  expired: 'neutral',
  refund_pending: 'warning',
  refunded: 'info',
};

export function PaymentStatusBadge({ status }) {
  const { t } = useTranslation('payments');
  return <Badge tone={TONES[status]} label={t(`statuses.${status}`)} />;
}
