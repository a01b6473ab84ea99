import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { getTextStyle, useTheme } from '@/theme';

const MAX_FONT_SCALE = 2;

/**
 * @param {object} props
 * @param {string} [props.variant] A variant of `theme/typography.js`.
 * @param {string} [props.color] A name in `theme/colors.js`.
 * @param {boolean} [props.fill] Takes the remaining width of a row, and wraps inside it.
 */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  fill,
  style,
  children,
  ...props
}) {
  const { colors, isRtl } = useTheme();
  const content = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const themedStyle = { color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        getTextStyle(variant, content),
        themedStyle,
        isCentered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
