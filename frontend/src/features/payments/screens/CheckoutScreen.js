import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components';

import { CheckoutSkeleton } from '../components/CheckoutSkeleton';
import { ConsultationCheckout } from '../components/ConsultationCheckout';
import { SubscriptionCheckout } from '../components/SubscriptionCheckout';
import { useCheckout } from '../useCheckout';

function PaymentAttempt({ paymentId }) {
  const { t } = useTranslation('payments');
  const checkout = useCheckout(paymentId);
  return (
    <QueryScreen
      query={checkout.query}
      title={t('checkout.title')}
      offlineMessage={t('checkout.offline')}
      skeleton={<CheckoutSkeleton />}
    >
      {(payment) =>
        payment.purpose === 'consultation' ? (
          <ConsultationCheckout payment={payment} checkout={checkout} />
        ) : (
          <SubscriptionCheckout payment={payment} checkout={checkout} />
        )
      }
    </QueryScreen>
  );
}

/** A new attempt changes `paymentId`, which starts the checkout afresh. */
export function CheckoutScreen({ route }) {
  const { paymentId } = route.params;
  return <PaymentAttempt key={paymentId} paymentId={paymentId} />;
}
