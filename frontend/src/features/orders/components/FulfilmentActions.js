import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Row } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toasts';
import { useTheme } from '@/theme';

import { useOrderTransitionMutation } from '../api/orderQueries';
import { getStatusKey } from '../orderLabels';
import { listNextStatuses, needsAcknowledgement } from '../orderRules';

const DOUBLE_TAP_INTERVAL_MS = 600;

function AcknowledgeButton({ order, isDisabled }) {
  const { t } = useTranslation('orders');
  const mutation = useOrderTransitionMutation(order.id, 'acknowledge', {
    onSuccess: () => showToast(t('changes.acknowledged')),
  });
  return (
    <Button
      size="large"
      label={t('changes.acknowledge')}
      isLoading={mutation.isPending}
      isDisabled={isDisabled}
      onPress={() => mutation.mutate({ version: order.prescriptionVersion })}
      fill
    />
  );
}

/** Completing uses one of the prescription's fills and cannot be undone, so it asks first. */
function AdvanceButton({ order, form, isDisabled }) {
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
        isDisabled={isDisabled}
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

export function FulfilmentActions({ order, form, onReject }) {
  const { t } = useTranslation('orders');
  const { isLargeText } = useTheme();
  // A new step's button replaces the previous one, so it ignores a tap meant for that one.
  const step = [order.status, order.prescriptionVersion, order.acknowledgedVersion].join();
  const isNewStep = useDebouncedValue(step, DOUBLE_TAP_INTERVAL_MS) !== step;
  return (
    <Row gap="sm" align="stretch" wrap>
      <Button
        size="large"
        variant="danger"
        label={t('reject.action')}
        onPress={onReject}
        fill={isLargeText}
      />
      {needsAcknowledgement(order) ? (
        <AcknowledgeButton order={order} isDisabled={isNewStep} />
      ) : (
        <AdvanceButton order={order} form={form} isDisabled={isNewStep} />
      )}
    </Row>
  );
}
