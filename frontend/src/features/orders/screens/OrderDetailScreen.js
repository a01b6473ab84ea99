import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryView, Screen, SkeletonList } from '@/components';
import { useCurrentUser } from '@/services/currentUser';

import { useOrderQuery } from '../api/orderQueries';
import { OrderFulfilment } from '../components/OrderFulfilment';
import { OrderStatusBadge } from '../components/OrderStatusBadge';
import { OrderTracking } from '../components/OrderTracking';

export function OrderDetailScreen({ route }) {
  const { t } = useTranslation('orders');
  const isPharmacist = useCurrentUser().role === 'pharmacist';
  const query = useOrderQuery(route.params.orderId);
  const order = getVisibleData(query);
  if (!order) {
    return (
      <Screen title={t('untitled')}>
        <QueryView query={query} skeleton={<SkeletonList count={3} bodyHeight={40} />} />
      </Screen>
    );
  }

  const OrderScreen = isPharmacist ? OrderFulfilment : OrderTracking;
  return (
    <OrderScreen
      key={order.id}
      order={order}
      title={t('title', { number: order.number })}
      action={<OrderStatusBadge order={order} />}
      onRefresh={query.refetch}
    />
  );
}
