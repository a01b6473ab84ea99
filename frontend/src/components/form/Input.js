import { useState } from 'react';
import { TextInput, View } from 'react-native';

import {
  createStyles,
  getTextStyle,
  LEFT_TO_RIGHT_STYLE,
  MAX_FONT_SCALE,
  spacing,
  useTheme,
} from '@/theme';
import { hasUrduLetter } from '@/utils/typedInput';

import { Icon } from '../Icon';
import { useControlStyle } from './useControlStyle';

// Digits have no direction, so an Urdu screen would show `0300 1234567` as `1234567 0300`.
const LEFT_TO_RIGHT_MODES = ['decimal', 'email', 'numeric', 'tel', 'url'];
// Likewise `-2` or `<5` in a field of any mode.
const DIGITS_AND_SIGNS = /^[\d .,<>+-]+$/;

/** A controlled text box without a label. A form uses `TextField`. */
export function Input({
  label,
  icon,
  trailing,
  hasError,
  onBlur,
  onFocus,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors, isDark, isRtl } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ isFocused, hasError });
  // A line height would push the text of a one-line iOS input off centre.
  const { fontFamily, fontSize } = getTextStyle('body', inputProps.value || inputProps.placeholder);
  // Unlike Text, a TextInput does not mirror its alignment. A paragraph follows its own script.
  const isRightAligned =
    inputProps.multiline && inputProps.value ? hasUrduLetter(inputProps.value) : isRtl;
  const isLeftToRight =
    LEFT_TO_RIGHT_MODES.includes(inputProps.inputMode) || DIGITS_AND_SIGNS.test(inputProps.value);
  const textAlign = isRightAligned ? 'right' : 'left';

  return (
    <View style={[controlStyle, style]}>
      {icon && <Icon icon={icon} color="secondary" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          { fontFamily, fontSize, textAlign },
          inputProps.multiline && styles.multiline,
          isLeftToRight && LEFT_TO_RIGHT_STYLE,
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
