import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressSteps, Row, Stack, Text } from '@/components';

import { formatOrderStatus } from '../orderLabels';
import { listOrderSteps } from '../orderRules';

/**
 * The steps of an order that was neither rejected nor cancelled, each as wide as its label needs.
 * The header's badge gives the status to screen readers and in large text.
 */
export function OrderProgress({ order }) {
  const { t } = useTranslation('orders');
  const steps = listOrderSteps(order);
  const currentIndex = steps.indexOf(order.status);
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {steps.map((status, index) => (
        <Stack key={status} gap="sm" style={styles.step}>
          <ProgressSteps stepCount={1} completedCount={index <= currentIndex ? 1 : 0} />
          <Text
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            color={index === currentIndex ? 'primary' : 'secondary'}
            allowFontScaling={false}
            isCentered
          >
            {status === 'out_for_delivery'
              ? t('sentStep')
              : formatOrderStatus({ ...order, status })}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1, flexShrink: 1 } });
