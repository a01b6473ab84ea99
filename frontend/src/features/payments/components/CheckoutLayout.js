import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components';

import { CheckoutStatus } from './CheckoutStatus';

/** The payment's state, then `children`, which show what it buys, and a pinned `action`. */
export function CheckoutLayout({ payment, checkout, action, children }) {
  const { t } = useTranslation('payments');
  const footer = action && (
    <>
      {checkout.state === 'stillPending' && (
        <Button size="large" label={t('checkout.checkAgain')} onPress={checkout.restartPolling} />
      )}
      {action}
    </>
  );
  return (
    <Screen title={t('checkout.title')} offlineMessage={t('checkout.offline')} footer={footer}>
      <CheckoutStatus payment={payment} checkout={checkout} />
      {children}
    </Screen>
  );
}
