import { StyleSheet } from 'react-native';

import { Text } from '../Text';

const WIDTH = 120;
const HEIGHT = 22;
const OFFSET_BY_ALIGNMENT = { left: 0, center: WIDTH / 2, right: WIDTH };

/**
 * Text that is centred on `y` and aligned to `x`. It is not SVG text, which Android draws one
 * character at a time, so that Urdu letters do not join.
 */
export function ChartLabel({ text, x, y, textAlign = 'center' }) {
  const position = { left: x - OFFSET_BY_ALIGNMENT[textAlign], top: y - HEIGHT / 2, textAlign };
  return (
    <Text
      variant="caption"
      color="secondary"
      allowFontScaling={false}
      style={[styles.label, position]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: WIDTH, lineHeight: HEIGHT },
});
