import { useTranslation } from 'react-i18next';

import { Card, DetailRow, IconCircle, Row, SectionHeader, Stack } from '@/components';
import { formatDateTime } from '@/i18n/format';

import { formatOrderStatus, ORDER_STATUS_STYLES } from '../orderLabels';

export function OrderHistorySection({ order }) {
  const { t } = useTranslation('orders');
  return (
    <>
      <SectionHeader title={t('history')} />
      <Card>
        {order.history.map(({ status, at }) => (
          <Row key={status}>
            <IconCircle {...ORDER_STATUS_STYLES[status]} size={32} />
            <Stack fill>
              <DetailRow
                label={formatOrderStatus({ ...order, status })}
                value={formatDateTime(at)}
              />
            </Stack>
          </Row>
        ))}
      </Card>
    </>
  );
}
