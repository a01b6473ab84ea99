import { ActivityIndicator } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'inset', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  hero: { background: 'heroControl', foreground: 'onHero' },
  link: { foreground: 'primary' },
  plain: { foreground: 'secondary' },
};

/**
 * @param {object} props
 * @param {keyof typeof BUTTON_VARIANTS} [props.variant]
 * @param {'small' | 'medium' | 'large'} [props.size] `large` is for a screen's pinned action.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.fill] Shares the width of a row. In a `Row` with `wrap`, buttons that
 *   large text makes too wide move to separate lines.
 */
export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'medium',
  isLoading,
  fill,
  style,
  ...props
}) {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const surface = background ? { backgroundColor: colors[background] } : styles.withoutSurface;
  return (
    <Touchable
      aria-label={label}
      isBusy={isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], surface, fill && styles.fill, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon icon={icon} color={foreground} size={size === 'small' ? 18 : 20} />
      )}
      <Text variant={size === 'small' ? 'smallStrong' : 'bodyStrong'} color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  small: { minHeight: MIN_TOUCH_SIZE },
  medium: { minHeight: 48 },
  large: { minHeight: 56 },
  withoutSurface: { paddingHorizontal: 0 },
  fill: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    paddingHorizontal: spacing.sm,
  },
}));
