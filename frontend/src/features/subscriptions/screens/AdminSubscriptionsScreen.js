import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Icon, QueryList, Screen, SegmentedControl } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';

import { useAllSubscriptionsQuery } from '../api/subscriptionQueries';
import { ManageSubscriptionSheet } from '../components/ManageSubscriptionSheet';
import { SubscriptionItem } from '../components/SubscriptionItem';

const STATUSES = ['active', 'expired', 'cancelled'];

export function AdminSubscriptionsScreen({ navigation }) {
  const { t } = useTranslation('subscriptions');
  const [status, setStatus] = useState(STATUSES[0]);
  const [managedSubscription, setManagedSubscription] = useState(null);
  const sheet = useDisclosure();
  const query = useAllSubscriptionsQuery(status);

  function openSheet(subscription) {
    setManagedSubscription(subscription);
    sheet.open();
  }

  return (
    <Screen title={t('manage.title')} isScrollable={false}>
      <QueryList
        query={query}
        header={
          <SegmentedControl
            label={t('manage.status')}
            options={STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(subscription) => (
          <Card onPress={() => openSheet(subscription)}>
            <SubscriptionItem
              subscription={subscription}
              leading={<Avatar name={subscription.userName} />}
              title={subscription.userName}
              subtitle={subscription.planName}
              trailing={<Icon icon={ChevronRight} color="secondary" isDirectional />}
            />
          </Card>
        )}
        emptyState={{
          icon: Crown,
          tone: 'accent',
          title: t(`manage.emptyTitles.${status}`),
          message: t('manage.emptyMessage'),
          action: {
            label: t('manage.openPlans'),
            onPress: () => navigation.navigate(ROUTES.ADMIN_PLANS),
          },
        }}
      />
      {managedSubscription && (
        <ManageSubscriptionSheet
          subscription={managedSubscription}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          onClosed={() => setManagedSubscription(null)}
        />
      )}
    </Screen>
  );
}
