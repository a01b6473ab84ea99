import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row: an `icon` (or any `leading` element), a title, a subtitle and a `trailing` element, which
 * is a chevron by default when the row is pressable. `isFlush` removes its vertical padding, for
 * use inside a `Card`. Large text takes the width of the `icon`.
 */
export function ListItem({
  title,
  titleProps,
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
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress && (() => onPress())}
      style={[styles.row, !isFlush && styles.padded]}
      {...props}
    >
      {icon ? !isLargeText && <IconCircle icon={icon} tone={tone} /> : leading}
      <Stack gap="none" fill style={leading ? styles.textsAfterLeading : styles.texts}>
        <Text variant="bodyStrong" {...titleProps}>
          {title}
        </Text>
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

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  // A wide trailing element then moves below the text, and a chevron or a switch stays beside it.
  texts: { minWidth: isLargeText ? '70%' : 0 },
  textsAfterLeading: { minWidth: isLargeText ? '52%' : 0 },
  padded: { paddingVertical: spacing.md },
}));
