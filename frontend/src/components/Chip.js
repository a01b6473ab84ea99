import { ScrollView } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useRevealSelectedItem } from './useRevealSelectedItem';

/** A button by default. Inside `ChipGroup` it is a radio or a checkbox. */
export function Chip({ label, icon, isSelected = false, role = 'button', onPress, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...props}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="smallMedium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * One choice among `options` (`{ value, label, icon? }`), or several when `value` is an array.
 * `isScrollable` keeps them on one line that scrolls to the edges of the screen.
 */
export function ChipGroup({ label, options, value, onChange, isScrollable }) {
  const styles = useStyles();
  const { scrollViewRef, recordLayout, recordPress } = useRevealSelectedItem(value);
  const isMultiple = Array.isArray(value);

  function selectOption(optionValue) {
    recordPress(optionValue);
    if (!isMultiple) return onChange(optionValue);
    return onChange(
      value.includes(optionValue)
        ? value.filter((item) => item !== optionValue)
        : [...value, optionValue],
    );
  }

  const chips = (
    <Row
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      gap="sm"
      wrap={!isScrollable}
    >
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={String(optionValue)}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? value.includes(optionValue) : value === optionValue}
          onPress={() => selectOption(optionValue)}
          onLayout={(event) => recordLayout(optionValue, event.nativeEvent.layout)}
          {...option}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
