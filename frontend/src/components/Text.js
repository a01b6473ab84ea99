import { Children, createContext, use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { isolateText } from '@/i18n';
import { getTextStyle, LEFT_TO_RIGHT_STYLE, MAX_FONT_SCALE, useTheme } from '@/theme';
import { hasUrduLetter } from '@/utils/typedInput';

// At twice their size, these variants break inside a word.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.25, title: 1.5 };
const ASCII_RUN = /([!-~]+(?: [!-~]+)*)/;
// The explicit direction keeps React Native from mirroring `textAlign`.
const RIGHT_ALIGNED_LATIN_STYLE = { ...LEFT_TO_RIGHT_STYLE, textAlign: 'right' };

/** Lowers the largest font scale of every `Text` inside it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** English and Urdu each keep their own direction and font, whatever the screen's language. */
function renderString(text, variant, isRtl) {
  if (!hasUrduLetter(text)) return isRtl ? isolateText(text) : text;
  if (!ASCII_RUN.test(text)) return text;
  const { fontFamily, fontSize } = getTextStyle(variant);
  return (isRtl ? text : isolateText(text)).split(ASCII_RUN).map((run, index) => (
    <NativeText key={index} style={ASCII_RUN.test(run) && { fontFamily, fontSize }}>
      {run}
    </NativeText>
  ));
}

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
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE,
  );
  const content = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const themedStyle = { color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' };
  // A right-to-left paragraph puts its ellipsis on the left, where English text starts.
  const canTruncateLatin = isRtl && Boolean(props.numberOfLines) && !hasUrduLetter(content);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        getTextStyle(variant, content),
        themedStyle,
        canTruncateLatin && RIGHT_ALIGNED_LATIN_STYLE,
        isCentered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? renderString(children, variant, isRtl) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
