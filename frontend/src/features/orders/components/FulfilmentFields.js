import { useTranslation } from 'react-i18next';

import { ChipGroupField, DateTimeField, NumberField, TextField } from '@/components';
import { FieldRow } from '@/features/medications/components/FieldRow';
import { getToday } from '@/utils/dates';

import { formatOrderStatus } from '../orderLabels';
import { listNextStatuses } from '../orderRules';

/** Text is read-only during a save, because the saved order then replaces the form's values. */
export function FulfilmentFields({ form, order }) {
  const { t } = useTranslation('orders');
  const statusOptions = listNextStatuses(order).map((status) => ({
    value: status,
    label: formatOrderStatus({ ...order, status }),
  }));
  return (
    <>
      <FieldRow minFieldWidth={150}>
        <DateTimeField
          form={form}
          name="scheduledAt"
          mode="time"
          label={t(`quote.time.${order.type}`)}
          initialValue="17:00"
        />
        <DateTimeField form={form} name="date" label={t('quote.date')} minimumDate={getToday()} />
      </FieldRow>
      <NumberField
        form={form}
        name="totalPkr"
        label={t('quote.total')}
        unit={t('quote.currency')}
        inputMode="numeric"
        nextField="note"
        readOnly={form.isSubmitting}
      />
      <TextField
        form={form}
        name="note"
        label={t('quote.note')}
        placeholder={t('common:fields.optional')}
        readOnly={form.isSubmitting}
      />
      <ChipGroupField
        form={form}
        name="status"
        label={t('fulfilment.nextStatus')}
        options={[...statusOptions, { value: order.status, label: t('fulfilment.keepStatus') }]}
      />
    </>
  );
}
