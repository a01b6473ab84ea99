import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

/** @param {{ title: string, action?: { label: string, onPress: () => void } }} props */
export function SectionHeader({ title, action }) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" fill>
        {title}
      </Text>
      {action && <Button variant="link" size="small" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.sm },
});
