import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

/** @param {{ title: string, action?: { label: string, onPress: () => void } }} props */
export function SectionHeader({ title, action }) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" size="small" {...action} />}
    </Row>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  header: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.sm, rowGap: 0 },
  title: { flexGrow: 1, flexBasis: isLargeText ? 'auto' : 0 },
}));
