import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { MIN_TOUCH_SIZE } from '@/theme';

/** A value above its label, for a `Row` with `align="stretch"`. */
export function Statistic({ value, label, variant = 'bodyStrong', onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.statistic}>
      <Text variant={variant} isCentered style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="secondary" isCentered>
        {label}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, minWidth: '25%', minHeight: MIN_TOUCH_SIZE },
  // A line of digits is less tall than the Urdu line beside it.
  value: { marginVertical: 'auto' },
});
