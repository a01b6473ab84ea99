import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, Divider, Icon, IconCircle, ListItem, Row, Text } from '@/components';
import { formatDateTime, formatMoney, formatTimeOrDate, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { ORDER_STATUS_STYLES, ORDER_TYPE_ICONS } from '../orderLabels';
import { isOrderOpen } from '../orderRules';
import { OrderStatusBadge } from './OrderStatusBadge';

/** @param {{ order: import('@/services/apiTypes').OrderSummary }} props */
export function OrderCard({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isPharmacist = user.role === 'pharmacist';
  const familyMemberName = !isPharmacist && order.patientId !== user.patientId && order.patientName;
  const scheduledTime =
    isOrderOpen(order) && order.scheduledAt && formatDateTime(order.scheduledAt);
  const total = order.totalPkr !== null && formatMoney(order.totalPkr);
  const title = isPharmacist ? order.patientName : order.pharmacyName;
  return (
    <Card onPress={() => navigation.navigate(ROUTES.ORDER_DETAIL, { orderId: order.id })}>
      <ListItem
        leading={
          isPharmacist ? (
            <Avatar name={order.patientName} />
          ) : (
            <IconCircle {...ORDER_STATUS_STYLES[order.status]} />
          )
        }
        title={title || t('common:deletedUser')}
        subtitle={joinDetails(
          t('title', { number: order.number }),
          formatTimeOrDate(order.createdAt),
          familyMemberName,
        )}
        isFlush
      />
      {isPharmacist && order.needsAcknowledgement && (
        <Row>
          <Badge tone="danger" icon={FilePen} label={t('changes.badge')} />
        </Row>
      )}
      <Divider />
      <Row gap="sm">
        <Icon icon={ORDER_TYPE_ICONS[order.type]} size={18} color="secondary" />
        <Text variant="smallMedium" fill>
          {joinDetails(t(`types.${order.type}`), scheduledTime, total)}
        </Text>
        <OrderStatusBadge order={order} />
      </Row>
    </Card>
  );
}
