import Crown from 'lucide-react-native/icons/crown';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmSheet, Stack } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toasts';

import { SubscriptionItem } from './SubscriptionItem';
import { useCancelSubscriptionMutation } from '../api/subscriptionQueries';

export function SubscriptionCard({ subscription, onRequestHomeVisit }) {
  const { t } = useTranslation('subscriptions');
  const sheet = useDisclosure();
  const cancel = useCancelSubscriptionMutation(subscription.id, {
    onSuccess() {
      sheet.close();
      showToast(t('cancel.done'));
    },
  });
  return (
    <>
      <Card>
        <SubscriptionItem
          subscription={subscription}
          icon={Crown}
          tone="accent"
          title={subscription.planName}
        />
        {subscription.status === 'active' && (
          <Stack gap="sm">
            {subscription.includesHomeVisit && (
              <Button icon={HousePlus} label={t('requestHomeVisit')} onPress={onRequestHomeVisit} />
            )}
            <Button variant="neutral" label={t('cancel.confirm')} onPress={sheet.open} />
          </Stack>
        )}
      </Card>
      <ConfirmSheet
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.dismiss')}
        isOpen={sheet.isOpen}
        isLoading={cancel.isPending}
        onConfirm={cancel.mutate}
        onClose={sheet.close}
      />
    </>
  );
}
