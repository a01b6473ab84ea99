import { useTranslation } from 'react-i18next';

import { ProgressSteps, Row, Stack, Text } from '@/components';

import { formatOrderStatus, getStatusKey } from '../orderLabels';
import { listOrderSteps } from '../orderRules';

/** The steps of an order that was neither rejected nor cancelled. */
export function OrderProgress({ order }) {
  const { t } = useTranslation('orders');
  const steps = listOrderSteps(order);
  return (
    <Stack gap="sm">
      <ProgressSteps
        label={formatOrderStatus(order)}
        stepCount={steps.length}
        completedCount={steps.indexOf(order.status) + 1}
      />
      <Row aria-hidden gap="xs" justify="space-around" align="flex-start">
        {steps.map((status) => {
          const isCurrent = status === order.status;
          return (
            <Text
              key={status}
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'primary' : 'secondary'}
              isCentered
            >
              {t(
                status === 'out_for_delivery'
                  ? 'sentStep'
                  : `statuses.${getStatusKey({ ...order, status })}`,
              )}
            </Text>
          );
        })}
      </Row>
    </Stack>
  );
}
