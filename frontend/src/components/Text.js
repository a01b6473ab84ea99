import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { isolateText } from '@/i18n';
import { getTextStyle, useTheme } from '@/theme';
import { hasUrduLetter } from '@/utils/typedInput';

const MAX_FONT_SCALE = 2;
// At twice their size, these variants break inside a word.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.25, title: 1.5 };
const ASCII_RUN = /([!-~]+(?: [!-~]+)*)/;

/** On an Urdu screen, English keeps its own direction and font, also inside an Urdu sentence. */
function renderMixedScripts(text, variant) {
  if (!hasUrduLetter(text)) return isolateText(text);
  const latinFont = { fontFamily: getTextStyle(variant).fontFamily };
  return text.split(ASCII_RUN).map((run, index) => (
    <NativeText key={index} style={ASCII_RUN.test(run) && latinFont}>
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
  const content = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const themedStyle = { color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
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
      {isRtl && typeof children === 'string' ? renderMixedScripts(children, variant) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
