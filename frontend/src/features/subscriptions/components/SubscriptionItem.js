import { useTranslation } from 'react-i18next';

import { Badge, ListItem, Text } from '@/components';
import { formatDate } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

/** A `ListItem` with a subscription's status and end. */
export function SubscriptionItem({ subscription: { status, endsAt }, ...listItemProps }) {
  const { t } = useTranslation('subscriptions');
  const isActive = status === 'active';
  return (
    <ListItem
      isFlush
      trailing={<Badge tone={isActive ? 'success' : 'neutral'} label={t(`statuses.${status}`)} />}
      {...listItemProps}
    >
      <Text variant="small" color="secondary">
        {t(isActive ? 'until' : 'ended', { date: formatDate(toPakistanDate(endsAt)) })}
      </Text>
    </ListItem>
  );
}
