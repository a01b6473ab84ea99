import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  IconText,
  QueryScreen,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonList,
  Stack,
} from '@/components';
import { PriceBar } from '@/features/appointments/components/PriceBar';
import { getHomeVisitRoute } from '@/features/homeVisits/homeVisitRoute';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { invalidateRecordTypes } from '@/services/queryClient';
import { toPakistanDate } from '@/utils/dates';

import {
  usePlansQuery,
  usePurchasePlanMutation,
  useSubscriptionsQuery,
} from '../api/subscriptionQueries';
import { BenefitsBanner } from '../components/BenefitsBanner';
import { PlanOption } from '../components/PlanOption';
import { SubscriptionCard } from '../components/SubscriptionCard';
import { calculateNewEnd, calculateSavingPercent, hasHomeVisitPlan } from '../planRules';

function PlanOptions({ plans, selectedPlan, onSelect }) {
  const { t } = useTranslation('subscriptions');
  const navigation = useNavigation();
  if (plans.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={Crown}
          tone="accent"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{
            label: t('doctors:search.title'),
            onPress: () => navigation.replace(ROUTES.DOCTOR_SEARCH),
          }}
        />
      </Card>
    );
  }
  return (
    <Stack role="radiogroup" aria-label={t('title')}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={calculateSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </Stack>
  );
}

function PlanPurchase({ plansQuery, subscriptions, homeVisit, navigation }) {
  const { t } = useTranslation('subscriptions');
  const now = useNow();
  const plans = plansQuery.data?.items ?? [];
  const isSubscribed = hasHomeVisitPlan(subscriptions);
  const [planId, setPlanId] = useState(null);
  const plan =
    plans.find(({ id }) => id === planId) ??
    plans.find(({ includesHomeVisit }) => includesHomeVisit) ??
    plans[0];
  const purchase = usePurchasePlanMutation();

  function purchasePlan() {
    purchase.mutate(plan.id, {
      onSuccess: ({ id }) => navigation.replace(ROUTES.CHECKOUT, { paymentId: id, homeVisit }),
    });
  }

  const footer = plan && (
    <>
      {plan.includesHomeVisit && <IconText variant="caption" icon={Info} text={t('visitFee')} />}
      <PriceBar
        amountPkr={plan.pricePkr}
        caption={t('until', {
          date: formatDate(toPakistanDate(calculateNewEnd(plan, subscriptions, now))),
        })}
        label={t(isSubscribed ? 'renew' : 'appointments:booking.submit')}
        variant={isSubscribed ? 'tonal' : 'primary'}
        isLoading={purchase.isPending}
        onPress={purchasePlan}
      />
    </>
  );
  return (
    <Screen
      title={t('title')}
      offlineMessage={t('payments:checkout.offline')}
      onRefresh={() => invalidateRecordTypes(['plan', 'subscription'])}
      footer={footer}
    >
      {!isSubscribed && <BenefitsBanner />}
      {subscriptions.map((subscription) => (
        <SubscriptionCard
          key={subscription.id}
          subscription={subscription}
          onRequestHomeVisit={() => navigation.replace(...getHomeVisitRoute(homeVisit))}
        />
      ))}
      <SectionHeader title={t(isSubscribed ? 'addTime' : 'choose')} />
      <QueryView query={plansQuery} skeleton={<SkeletonList count={3} />} isCompact>
        {() => <PlanOptions plans={plans} selectedPlan={plan} onSelect={setPlanId} />}
      </QueryView>
    </Screen>
  );
}

export function PlansScreen({ navigation, route }) {
  const { t } = useTranslation('subscriptions');
  const plansQuery = usePlansQuery();
  return (
    <QueryScreen
      query={useSubscriptionsQuery()}
      title={t('title')}
      offlineMessage={t('payments:checkout.offline')}
    >
      {({ items }) => (
        <PlanPurchase
          plansQuery={plansQuery}
          subscriptions={items}
          homeVisit={route.params?.homeVisit}
          navigation={navigation}
        />
      )}
    </QueryScreen>
  );
}
