import Crown from 'lucide-react-native/icons/crown';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Badge, Card, IconButton, ListItem, QueryList, Screen } from '@/components';
import { PriceTag } from '@/features/payments/components/PriceTag';
import { ROUTES } from '@/navigation/routes';

import { usePlansQuery } from '../api/subscriptionQueries';
import { formatPlanTerms } from '../formatPlan';

function PlanCard({ plan, onPress }) {
  const { t } = useTranslation('subscriptions');
  return (
    <Card onPress={onPress}>
      <ListItem
        isFlush
        icon={Crown}
        tone={plan.isRetired ? 'neutral' : 'accent'}
        title={plan.name}
        subtitle={formatPlanTerms(plan)}
        trailing={
          <PriceTag amountPkr={plan.pricePkr}>
            <Badge
              tone={plan.isRetired ? 'neutral' : 'success'}
              label={t(plan.isRetired ? 'editor.retired' : 'editor.onSale')}
            />
          </PriceTag>
        }
      />
    </Card>
  );
}

export function AdminPlansScreen({ navigation }) {
  const { t } = useTranslation('subscriptions');
  const query = usePlansQuery();
  const openEditor = (planId) => navigation.navigate(ROUTES.ADMIN_PLAN_EDITOR, { planId });
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      action={
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('editor.newTitle')}
          onPress={openEditor}
        />
      }
    >
      <QueryList
        query={query}
        renderItem={(plan) => <PlanCard plan={plan} onPress={() => openEditor(plan.id)} />}
        emptyState={{
          icon: Crown,
          tone: 'accent',
          title: t('emptyTitle'),
          message: t('editor.emptyMessage'),
          action: { label: t('editor.newTitle'), onPress: openEditor },
        }}
      />
    </Screen>
  );
}
