import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

/** A decorative Lucide icon. One that points somewhere (`isDirectional`) is mirrored in Urdu. */
export function Icon({ icon: LucideIcon, size = 20, color = 'text', isDirectional, isFilled }) {
  const { colors, isRtl } = useTheme();
  return (
    <View aria-hidden style={isDirectional && isRtl && styles.mirrored}>
      <LucideIcon size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
