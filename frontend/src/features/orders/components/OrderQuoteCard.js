import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Text } from '@/components';
import { formatDateTime, formatMoney } from '@/i18n/format';

import { isOrderOpen } from '../orderRules';

/** The fulfilment type, with the time and total that the pharmacist gave. */
export function OrderQuoteCard({ order }) {
  const { t } = useTranslation('orders');
  const { type, scheduledAt, address, totalPkr } = order;
  const hasTotal = totalPkr !== null;
  return (
    <Card>
      {scheduledAt ? (
        <DetailRow label={t(`quote.time.${type}`)} value={formatDateTime(scheduledAt)} />
      ) : (
        <DetailRow label={t('quote.type')} value={t(`types.${type}`)} />
      )}
      {Boolean(address) && <DetailRow label={t('share.address')} value={address} />}
      {hasTotal && <DetailRow label={t('quote.total')} value={formatMoney(totalPkr)} isTotal />}
      {isOrderOpen(order) && (
        <Text variant="caption" color="secondary">
          {t(hasTotal ? 'quote.payAtHandover' : 'quote.pending')}
        </Text>
      )}
    </Card>
  );
}
