import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

/** Why an order was rejected. */
export function RejectionNotice({ order }) {
  const { t } = useTranslation('orders');
  const { rejectionCode, rejectionReason } = order;
  const message = rejectionCode ? t(`rejectionCodes.${rejectionCode}`) : rejectionReason;
  if (!message) return null;
  return <Notice tone="danger" title={t('common:fields.reason')} message={message} />;
}
