import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';

/** A label and its value, as on a receipt. A long value moves to its own line. */
export function DetailRow({ label, value, isTotal }) {
  return (
    <Row accessible gap="none" justify="space-between" wrap style={styles.row}>
      <Text variant={isTotal ? 'bodyStrong' : 'small'} color={isTotal ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'smallStrong'}>{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.lg } });
