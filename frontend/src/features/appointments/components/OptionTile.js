import { Touchable } from '@/components';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

/** A rectangular radio button, for a day or a time. */
export function OptionTile({ isSelected, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.tile,
        props.isDisabled && styles.disabled,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { backgroundColor: colors.inset },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
