import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';

import { getStatusKey, ORDER_STATUS_STYLES } from '../orderLabels';

export function OrderStatusBadge({ order }) {
  const { t } = useTranslation('orders');
  return (
    <Badge
      label={t(`statuses.${getStatusKey(order)}`)}
      tone={ORDER_STATUS_STYLES[order.status].tone}
    />
  );
}
