import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, useTheme } from '@/theme';

import { BUTTON_VARIANTS } from './Button';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A round button with the variants of `Button`. `label` is what a screen reader says.
 * `isFlush` aligns the icon, and not the touch area, with the end of a row.
 */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = MIN_TOUCH_SIZE,
  count = 0,
  isDirectional,
  isFlush,
  ...props
}) {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const iconSize = Math.round(size * 0.46);
  const shape = { width: size, height: size, backgroundColor: colors[background] };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, shape, isFlush && { marginEnd: (iconSize - size) / 2 }]}
      {...props}
    >
      <Icon icon={icon} color={foreground} size={iconSize} isDirectional={isDirectional} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  count: { position: 'absolute', top: -2, end: -2 },
});
