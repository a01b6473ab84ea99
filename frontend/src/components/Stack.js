import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** A column. `gap` names a spacing token, and `fill` takes the parent's remaining space. */
export function Stack({ gap = 'md', align, justify, fill, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

/** A row that follows the reading direction, with the props of `Stack`. */
export function Row({ align = 'center', wrap, style, ...props }) {
  return <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
});
