import { useTranslation } from 'react-i18next';

import { Chip, FormSheet, Row, SubmitButton, Text, TextField } from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { useOrderTransitionMutation } from '../api/orderQueries';
import { rejectionSchema } from '../orderForms';

const COMMON_REASONS_BY_TYPE = {
  pickup: ['outOfStock', 'needsDoctor'],
  delivery: ['outOfStock', 'needsDoctor', 'outsideArea'],
};

export function RejectOrderSheet({ order, isOpen, onClose }) {
  const { t } = useTranslation('orders');
  const mutation = useOrderTransitionMutation(order.id, 'reject');
  const form = useValidatedForm({
    schema: rejectionSchema,
    defaultValues: { reason: '' },
    async onSubmit(rejection) {
      await mutation.mutateAsync(rejection);
      onClose();
      showToast(t('reject.done'));
    },
  });
  const commonReasons = COMMON_REASONS_BY_TYPE[order.type].map((key) => t(`reject.reasons.${key}`));
  return (
    <FormSheet
      title={t('reject.title')}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => form.reset()}
      form={form}
      footer={<SubmitButton form={form} variant="danger" label={t('reject.confirm')} />}
    >
      <Text color="secondary">{t('reject.message')}</Text>
      <Row gap="sm" wrap>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <TextField form={form} name="reason" label={t('common:fields.reason')} multiline />
    </FormSheet>
  );
}
