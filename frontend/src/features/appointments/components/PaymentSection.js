import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components';
import { usePaymentQuery } from '@/features/payments/api/paymentQueries';
import { PaymentCard } from '@/features/payments/components/PaymentCard';

import { RefundTerms } from './RefundTerms';

export function PaymentSection({ appointment }) {
  const { t } = useTranslation('payments');
  const { data: payment } = usePaymentQuery(appointment.paymentId);
  if (!payment?.paidAt) return null;
  return (
    <>
      <SectionHeader title={t('checkout.title')} />
      <PaymentCard payment={payment} title={t('receipt.title')}>
        {appointment.status === 'confirmed' && (
          <RefundTerms deadline={appointment.refundableUntil} />
        )}
      </PaymentCard>
    </>
  );
}
