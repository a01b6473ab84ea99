import { StyleSheet, View } from 'react-native';

import { Row, Text, Touchable } from '@/components';

/** A large value followed by its unit, in that order in both languages. `children` end its row. */
export function MeasurementHeading({ label, dateLabel, value, unit, onPress, children }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress}>
      <Row gap="none" justify="space-between" wrap>
        <Text variant="smallStrong" color="secondary">
          {label}
        </Text>
        <Text variant="caption" color="secondary">
          {dateLabel}
        </Text>
      </Row>
      <Row gap="xs">
        <Row fill>
          <Text variant="title" style={styles.leftToRight}>
            {value}{' '}
            <Text variant="small" color="secondary" style={styles.leftToRight}>
              {unit}
            </Text>
          </Text>
        </Row>
        {children}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({ leftToRight: { writingDirection: 'ltr' } });
