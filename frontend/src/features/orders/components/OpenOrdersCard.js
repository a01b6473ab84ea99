import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem } from '@/components';
import { joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { useOrdersQuery } from '../api/orderQueries';
import { formatOrderStatus, ORDER_STATUS_STYLES } from '../orderLabels';
import { isOrderOpen } from '../orderRules';

/** For the patient's home. It renders nothing while no order of `patientId` is open. */
export function OpenOrdersCard({ patientId }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const orders = useOrdersQuery().data?.items ?? [];
  const openOrders = orders.filter((order) => order.patientId === patientId && isOrderOpen(order));
  if (openOrders.length === 0) return null;
  return (
    <ListCard>
      {openOrders.map((order) => (
        <ListItem
          key={order.id}
          {...ORDER_STATUS_STYLES[order.status]}
          title={joinDetails(t('title', { number: order.number }), formatOrderStatus(order))}
          subtitle={order.pharmacyName}
          onPress={() => navigation.navigate(ROUTES.ORDER_DETAIL, { orderId: order.id })}
        />
      ))}
    </ListCard>
  );
}
