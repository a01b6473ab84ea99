import { CONTROL_HEIGHT, createStyles, radius, spacing } from '@/theme';

/** The outlined box that every input and picker shares. */
export function useControlStyle({ isFocused, hasError }) {
  const styles = useStyles();
  return [styles.box, (isFocused || hasError) && styles.emphasized, hasError && styles.invalid];
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  emphasized: { paddingHorizontal: 13, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
