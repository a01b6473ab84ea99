import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row: an `icon` (or any `leading` element), a title, a subtitle and a `trailing` element, which
 * is a chevron by default when the row is pressable. `isFlush` removes its vertical padding, for
 * use inside a `Card`.
 */
export function ListItem({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isFlush,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress && (() => onPress())}
      style={[styles.row, !isFlush && styles.padded]}
      {...props}
    >
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <Stack gap="none" fill>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="secondary" isDirectional />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  padded: { paddingVertical: spacing.md },
});
