import { createStyles, radius, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among two to four `options` (`{ value, label, icon? }`). */
export function SegmentedControl({ label, options, value, onChange }) {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const hasSelection = options.some((option) => option.value === value);
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={hasSelection ? 'none' : 'xs'}
      align="stretch"
      wrap={isLargeText}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'secondary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !hasSelection && styles.raisedSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.icon && <Icon icon={option.icon} size={18} color={color} />}
            <Text variant="smallStrong" color={color} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  track: { padding: spacing.xs, borderRadius: radius.control, backgroundColor: colors.inset },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingVertical: spacing.xs,
    paddingHorizontal: isLargeText ? spacing.sm : spacing.xs,
    borderRadius: radius.control - 3,
  },
  // Without it, a control with no selection looks like a line of text.
  raisedSegment: { backgroundColor: colors.card },
  selectedSegment: { backgroundColor: colors.primary },
}));
