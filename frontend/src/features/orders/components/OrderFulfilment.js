import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Screen, UnsavedChangesGuard } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { useOrderTransitionMutation, useUpdateOrderMutation } from '../api/orderQueries';
import { createFulfilmentValues, fulfilmentSchema, toOrderQuote } from '../orderForms';
import { isOrderAborted, isOrderOpen, needsAcknowledgement } from '../orderRules';
import { FulfilmentActions } from './FulfilmentActions';
import { FulfilmentFields } from './FulfilmentFields';
import { OrderPatientCard } from './OrderContacts';
import { OrderHistorySection } from './OrderHistorySection';
import { OrderItemsSection } from './OrderItemsSection';
import { OrderProgress } from './OrderProgress';
import { OrderQuoteCard } from './OrderQuoteCard';
import { PrescriptionChangesCard } from './PrescriptionChangesCard';
import { RejectionNotice } from './RejectionNotice';
import { RejectOrderSheet } from './RejectOrderSheet';

/** The pharmacist's order screen. It also takes the props of `Screen`. */
export function OrderFulfilment({ order, ...screenProps }) {
  const { t } = useTranslation('orders');
  const scrollRef = useRef(null);
  const rejectSheet = useDisclosure();
  const advanceMutation = useOrderTransitionMutation(order.id, 'advance');
  const updateMutation = useUpdateOrderMutation(order.id);
  const form = useValidatedForm({
    schema: fulfilmentSchema,
    values: createFulfilmentValues(order),
    async onSubmit({ status, ...values }) {
      const quote = toOrderQuote(values);
      const { prescriptionVersion } = order;
      if (status === order.status) await updateMutation.mutateAsync(quote);
      else await advanceMutation.mutateAsync({ ...quote, status, prescriptionVersion });
      showToast(t('fulfilment.done'));
    },
  });
  const isOpen = isOrderOpen(order);
  const isUnacknowledged = needsAcknowledgement(order);

  // The changes are at the top, and the pinned button could acknowledge them unseen.
  useEffect(() => {
    if (isUnacknowledged) scrollRef.current?.scrollTo({ y: 0 });
  }, [isUnacknowledged, order.prescriptionVersion]);

  const actions = <FulfilmentActions order={order} form={form} onReject={rejectSheet.open} />;
  return (
    <Screen scrollRef={scrollRef} footer={isOpen && actions} {...screenProps}>
      {isUnacknowledged && <PrescriptionChangesCard order={order} />}
      {!isOrderAborted(order) && (
        <Card>
          <OrderProgress order={order} />
        </Card>
      )}
      {order.status === 'cancelled' && <Notice message={t('fulfilment.cancelled')} />}
      <RejectionNotice order={order} />
      <OrderPatientCard order={order} />
      <OrderItemsSection order={order} />
      {isOpen && !isUnacknowledged && <FulfilmentFields form={form} order={order} />}
      {!isOpen && (
        <>
          <OrderQuoteCard order={order} />
          <OrderHistorySection order={order} />
        </>
      )}
      <RejectOrderSheet order={order} isOpen={rejectSheet.isOpen} onClose={rejectSheet.close} />
      <UnsavedChangesGuard
        hasUnsavedChanges={isOpen && form.hasUnsavedChanges}
        isSubmitting={form.isSubmitting}
      />
    </Screen>
  );
}
