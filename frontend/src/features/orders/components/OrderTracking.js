import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmSheet,
  IconCircle,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  useIosAnnouncement,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';
import { showToast } from '@/services/toasts';

import { useOrderTransitionMutation } from '../api/orderQueries';
import { getStatusKey, ORDER_STATUS_STYLES } from '../orderLabels';
import { canOrderAgain, isOrderAborted, needsAcknowledgement } from '../orderRules';
import { OrderPharmacyCard } from './OrderContacts';
import { OrderHistorySection } from './OrderHistorySection';
import { OrderItemsSection } from './OrderItemsSection';
import { OrderProgress } from './OrderProgress';
import { OrderQuoteCard } from './OrderQuoteCard';
import { RejectionNotice } from './RejectionNotice';

function StatusCard({ order }) {
  const { t } = useTranslation('orders');
  const statusKey = getStatusKey(order);
  const title = t(`tracking.titles.${statusKey}`);
  useIosAnnouncement(title);
  return (
    <Card gap="lg">
      <Row aria-live="polite">
        <IconCircle {...ORDER_STATUS_STYLES[order.status]} size={56} />
        <Stack gap="none" fill>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {t(`tracking.messages.${statusKey}`, { context: order.type })}
          </Text>
        </Stack>
      </Row>
      {!isOrderAborted(order) && <OrderProgress order={order} />}
      <RejectionNotice order={order} />
    </Card>
  );
}

function OrderAgainButton({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { prescriptionId, prescription, pharmacy, type, phone, address } = order;
  const isRefill = order.status === 'completed';
  return (
    <Button
      size="large"
      icon={isRefill ? RotateCcw : Send}
      label={
        isRefill
          ? t('tracking.refill', { count: prescription.remainingFillCount })
          : t('tracking.shareAgain')
      }
      onPress={() =>
        navigation.navigate(ROUTES.SHARE_PRESCRIPTION, {
          prescriptionId,
          pharmacy: isRefill ? pharmacy : null,
          previousOrder: { type, phone, address },
        })
      }
    />
  );
}

/** The patient's order screen. It also takes the props of `Screen`. */
export function OrderTracking({ order, ...screenProps }) {
  const { t } = useTranslation('orders');
  const cancelSheet = useDisclosure();
  const cancelMutation = useOrderTransitionMutation(order.id, 'cancel', {
    onSuccess: () => showToast(t('cancel.done')),
  });
  return (
    <Screen footer={canOrderAgain(order) && <OrderAgainButton order={order} />} {...screenProps}>
      <StatusCard order={order} />
      {needsAcknowledgement(order) && <Notice tone="warning" message={t('tracking.changed')} />}
      {Boolean(order.note) && (
        <Notice icon={MessageSquareText} title={t('tracking.note')} message={order.note} />
      )}
      <OrderQuoteCard order={order} />
      {order.pharmacy && <OrderPharmacyCard order={order} />}
      <OrderItemsSection order={order} />
      <OrderHistorySection order={order} />
      {order.status === 'received' && (
        <Button variant="danger" label={t('cancel.action')} onPress={cancelSheet.open} />
      )}
      <ConfirmSheet
        isOpen={cancelSheet.isOpen}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isLoading={cancelMutation.isPending}
        onConfirm={() => cancelMutation.mutate(undefined, { onSettled: cancelSheet.close })}
        onClose={cancelSheet.close}
      />
    </Screen>
  );
}
