import { useNavigation, useRoute } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { getHomeVisitRoute } from '@/features/homeVisits/homeVisitRoute';
import { useSubscriptionsQuery } from '@/features/subscriptions/api/subscriptionQueries';
import { hasHomeVisitPlan } from '@/features/subscriptions/planRules';
import { ROUTES } from '@/navigation/routes';

import { CheckoutLayout } from './CheckoutLayout';
import { PaymentCard } from './PaymentCard';

function NextStepButton({ payment }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { homeVisit } = useRoute().params;
  const { data: subscriptions, isFetching } = useSubscriptionsQuery();

  if (payment.status !== 'paid') {
    return (
      <Button
        size="large"
        variant={payment.status === 'pending' ? 'tonal' : 'primary'}
        label={t('checkout.backToPlans')}
        onPress={() => navigation.replace(ROUTES.PLANS, { homeVisit })}
      />
    );
  }
  if (!hasHomeVisitPlan(subscriptions?.items)) {
    return (
      <Button
        size="large"
        label={t('common:actions.done')}
        isLoading={isFetching}
        onPress={navigation.goBack}
      />
    );
  }
  return (
    <Button
      size="large"
      icon={HousePlus}
      label={t('subscriptions:requestHomeVisit')}
      onPress={() => navigation.replace(...getHomeVisitRoute(homeVisit))}
    />
  );
}

export function SubscriptionCheckout({ payment, checkout }) {
  return (
    <CheckoutLayout
      payment={payment}
      checkout={checkout}
      action={<NextStepButton payment={payment} />}
    >
      <PaymentCard payment={payment} />
    </CheckoutLayout>
  );
}
