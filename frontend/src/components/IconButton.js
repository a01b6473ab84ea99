import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, useTheme } from '@/theme';

import { BUTTON_VARIANTS } from './Button';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button with the variants of `Button`. `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = MIN_TOUCH_SIZE,
  count = 0,
  isDirectional,
  ...props
}) {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const shape = { width: size, height: size, backgroundColor: colors[background] };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, shape]}
      {...props}
    >
      <Icon
        icon={icon}
        color={foreground}
        size={Math.round(size * 0.46)}
        isDirectional={isDirectional}
      />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  count: { position: 'absolute', top: -2, end: -2 },
});
