import { useTranslation } from 'react-i18next';

import { QueryScreen, SkeletonList } from '@/components';
import { useCurrentUser } from '@/services/currentUser';

import { useOrderQuery } from '../api/orderQueries';
import { OrderFulfilment } from '../components/OrderFulfilment';
import { OrderStatusBadge } from '../components/OrderStatusBadge';
import { OrderTracking } from '../components/OrderTracking';

export function OrderDetailScreen({ route }) {
  const { t } = useTranslation('orders');
  const user = useCurrentUser();
  const query = useOrderQuery(route.params.orderId);
  const isPharmacist = user.role === 'pharmacist';
  const OrderScreen = isPharmacist ? OrderFulfilment : OrderTracking;
  const isForFamilyMember = (order) => !isPharmacist && order.patientId !== user.patientId;
  return (
    <QueryScreen
      query={query}
      title={t('untitled')}
      skeleton={<SkeletonList count={3} bodyHeight={40} />}
    >
      {(order) => (
        <OrderScreen
          key={order.id}
          order={order}
          title={t('title', { number: order.number })}
          subtitle={isForFamilyMember(order) && order.prescription.patient.name}
          action={<OrderStatusBadge order={order} />}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
