import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListItem, Stack, Text } from '@/components';
import { formatMoney, formatRelativeDate } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { toPakistanDate } from '@/utils/dates';

import { PaymentStatusBadge } from './PaymentStatusBadge';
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
          <Stack gap="xs" align="flex-end">
            <Text variant="bodyStrong">{formatMoney(payment.amountPkr)}</Text>
            <PaymentStatusBadge status={payment.status} />
          </Stack>
        }
      />
      {children}
    </Card>
  );
}
