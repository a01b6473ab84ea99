import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListItem } from '@/components';
import { formatRelativeDate } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { toPakistanDate } from '@/utils/dates';

import { PaymentStatusBadge } from './PaymentStatusBadge';
import { PriceTag } from './PriceTag';
import { PurposeIcon } from './PurposeIcon';
import { formatPaymentTitle } from '../formatPayment';

/** Opens the payment's receipt. */
export function PaymentCard({ payment, title = formatPaymentTitle(payment), children }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  return (
    <Card
      accessibilityHint={t('receipt.view')}
      onPress={() => navigation.navigate(ROUTES.RECEIPT, { paymentId: payment.id })}
    >
      <ListItem
        isFlush
        leading={<PurposeIcon purpose={payment.purpose} />}
        title={title}
        subtitle={formatRelativeDate(toPakistanDate(payment.createdAt))}
        trailing={
          <PriceTag amountPkr={payment.amountPkr}>
            <PaymentStatusBadge status={payment.status} />
          </PriceTag>
        }
      />
      {children}
    </Card>
  );
}
