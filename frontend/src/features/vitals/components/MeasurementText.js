import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components';

/** A large value followed by its unit, in that order in both languages. It fills a row. */
export function MeasurementText({ value, unit }) {
  return (
    <Row fill>
      <Text variant="title" style={styles.leftToRight}>
        {value}{' '}
        <Text variant="small" color="secondary" style={styles.leftToRight}>
          {unit}
        </Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ leftToRight: { writingDirection: 'ltr' } });
