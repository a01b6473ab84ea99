import { StyleSheet } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A status pill. Put it in a `Row`, so that it keeps its own width. */
export function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
