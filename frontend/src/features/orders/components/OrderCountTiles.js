import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconCircle, Row, Stack, Text } from '@/components';
import { formatNumber } from '@/i18n/format';
import { spacing, useTheme } from '@/theme';

import { ORDER_STATUS_STYLES } from '../orderLabels';

const COUNT_FIELD_BY_STATUS = {
  received: 'received',
  preparing: 'preparing',
  ready: 'ready',
  completed: 'completedToday',
};

/** Each tile selects its status. A dash stands for a count that has not loaded. */
export function OrderCountTiles({ counts, onSelect }) {
  const { t } = useTranslation('orders');
  const { isLargeText } = useTheme();
  return (
    <Row align="stretch" wrap>
      {Object.entries(COUNT_FIELD_BY_STATUS).map(([status, field]) => (
        <Card key={status} onPress={() => onSelect(status)} style={styles.tile}>
          <Row gap="sm">
            {!isLargeText && <IconCircle {...ORDER_STATUS_STYLES[status]} />}
            <Stack gap="none" fill>
              <Text variant="heading">{counts ? formatNumber(counts[field]) : '–'}</Text>
              <Text variant="caption" color="secondary">
                {t(`dashboard.counts.${field}`)}
              </Text>
            </Stack>
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.md },
});
