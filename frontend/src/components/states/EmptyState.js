import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Button } from '../Button';
import { IconCircle } from '../IconCircle';
import { Stack } from '../Stack';
import { Text } from '../Text';

/**
 * A centred outcome with its next step. `action` holds `Button` props, and `isCompact` fits it
 * inside a card or a sheet.
 */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  isCompact,
  children,
}) {
  const { colors } = useTheme();
  return (
    <Stack
      align="center"
      justify="center"
      gap={isCompact ? 'md' : 'lg'}
      style={isCompact ? styles.compact : styles.full}
    >
      <View style={!isCompact && styles.illustration}>
        <View style={[styles.halo, { backgroundColor: colors[`${tone}Tint`] }]} />
        <IconCircle icon={icon} tone={tone} size={isCompact ? 56 : 96} />
      </View>
      <Stack gap={isCompact ? 'xs' : 'sm'} style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'bodyStrong' : 'heading'} isCentered>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="small" color="secondary" isCentered>
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button size={isCompact ? 'small' : 'medium'} style={styles.action} {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, paddingVertical: spacing.xxl },
  compact: { paddingVertical: spacing.sm },
  illustration: { padding: spacing.lg },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.35 },
  texts: { maxWidth: 300 },
  action: { paddingHorizontal: spacing.xl },
});
