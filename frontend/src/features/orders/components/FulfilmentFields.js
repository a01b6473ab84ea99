import { useTranslation } from 'react-i18next';

import { ChipGroupField, DateTimeField, NumberField, Row, TextField } from '@/components';
import { getToday } from '@/utils/dates';

import { formatOrderStatus } from '../orderLabels';
import { listNextStatuses } from '../orderRules';

export function FulfilmentFields({ form, order }) {
  const { t } = useTranslation('orders');
  const statusOptions = listNextStatuses(order).map((status) => ({
    value: status,
    label: formatOrderStatus({ ...order, status }),
  }));
  return (
    <>
      <Row gap="sm" align="flex-start">
        <DateTimeField
          form={form}
          name="scheduledAt"
          mode="time"
          label={t(`quote.time.${order.type}`)}
          initialValue="17:00"
          fill
        />
        <DateTimeField
          form={form}
          name="date"
          label={t('quote.date')}
          minimumDate={getToday()}
          fill
        />
      </Row>
      <NumberField
        form={form}
        name="totalPkr"
        label={t('quote.total')}
        unit={t('quote.currency')}
        inputMode="numeric"
        nextField="note"
      />
      <TextField
        form={form}
        name="note"
        label={t('quote.note')}
        placeholder={t('common:fields.optional')}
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
