import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmSheet, Notice, Row, Screen, UnsavedChangesGuard } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { useOrderTransitionMutation, useUpdateOrderMutation } from '../api/orderQueries';
import { createFulfilmentValues, fulfilmentSchema, toOrderQuote } from '../orderForms';
import { getStatusKey } from '../orderLabels';
import { isOrderOpen, listNextStatuses, listOrderSteps, needsAcknowledgement } from '../orderRules';
import { FulfilmentFields } from './FulfilmentFields';
import { OrderPatientCard } from './OrderContacts';
import { OrderHistorySection } from './OrderHistorySection';
import { OrderItemsSection } from './OrderItemsSection';
import { OrderProgress } from './OrderProgress';
import { OrderQuoteCard } from './OrderQuoteCard';
import { PrescriptionChangesCard } from './PrescriptionChangesCard';
import { RejectionNotice } from './RejectionNotice';
import { RejectOrderSheet } from './RejectOrderSheet';

function AcknowledgeButton({ order }) {
  const { t } = useTranslation('orders');
  const mutation = useOrderTransitionMutation(order.id, 'acknowledge', {
    onSuccess: () => showToast(t('changes.acknowledged')),
  });
  return (
    <Button
      size="large"
      label={t('changes.acknowledge')}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ version: order.prescriptionVersion })}
      fill
    />
  );
}

/** Completing uses one of the prescription's fills and cannot be undone, so it asks first. */
function AdvanceButton({ order, form }) {
  const { t } = useTranslation('orders');
  const sheet = useDisclosure();
  const status = useWatch({ control: form.control, name: 'status' });
  const isAdvancing = listNextStatuses(order).includes(status);
  const label = t(
    isAdvancing
      ? `fulfilment.actions.${getStatusKey({ ...order, status })}`
      : 'fulfilment.sendUpdate',
  );

  function confirmCompletion() {
    sheet.close();
    form.submit();
  }

  return (
    <>
      <Button
        size="large"
        label={label}
        isLoading={form.isSubmitting}
        onPress={status === 'completed' ? sheet.open : form.submit}
        fill
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        title={t('fulfilment.completeTitle')}
        message={t('fulfilment.completeMessage')}
        confirmLabel={t('fulfilment.complete')}
        isDestructive={false}
        onConfirm={confirmCompletion}
        onClose={sheet.close}
      />
    </>
  );
}

/** The pharmacist's order screen. It also takes the props of `Screen`. */
export function OrderFulfilment({ order, ...screenProps }) {
  const { t } = useTranslation('orders');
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
  const hasChanged = needsAcknowledgement(order);

  const actions = (
    <Row gap="sm" align="stretch">
      <Button size="large" variant="danger" label={t('reject.action')} onPress={rejectSheet.open} />
      {hasChanged ? (
        <AcknowledgeButton order={order} />
      ) : (
        <AdvanceButton order={order} form={form} />
      )}
    </Row>
  );
  return (
    <Screen footer={isOpen && actions} {...screenProps}>
      {hasChanged && <PrescriptionChangesCard order={order} />}
      {listOrderSteps(order).includes(order.status) && (
        <Card>
          <OrderProgress order={order} />
        </Card>
      )}
      {order.status === 'cancelled' && <Notice message={t('fulfilment.cancelled')} />}
      <RejectionNotice order={order} />
      <OrderPatientCard order={order} />
      <OrderItemsSection order={order} />
      {isOpen && !hasChanged && <FulfilmentFields form={form} order={order} />}
      {!isOpen && (
        <>
          <OrderQuoteCard order={order} />
          <OrderHistorySection order={order} />
        </>
      )}
      <RejectOrderSheet order={order} isOpen={rejectSheet.isOpen} onClose={rejectSheet.close} />
      <UnsavedChangesGuard hasUnsavedChanges={isOpen && form.hasUnsavedChanges} />
    </Screen>
  );
}
