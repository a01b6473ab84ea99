import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components';

import { CheckoutStatus } from './CheckoutStatus';
import { PaymentCard } from './PaymentCard';

/** Every outcome leads back to Plans, which shows the subscription or sells it again. */
export function SubscriptionCheckout({ payment, checkout }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const footer = (
    <>
      {checkout.state === 'stillPending' && (
        <Button size="large" label={t('checkout.checkAgain')} onPress={checkout.restartPolling} />
      )}
      <Button
        size="large"
        variant={payment.status === 'pending' ? 'tonal' : 'primary'}
        label={t(payment.status === 'paid' ? 'common:actions.continue' : 'checkout.backToPlans')}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen title={t('checkout.title')} offlineMessage={t('checkout.offline')} footer={footer}>
      <CheckoutStatus payment={payment} checkout={checkout} />
      <PaymentCard payment={payment} />
    </Screen>
  );
}
