import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

import { Icon } from './Icon';

export function TintedCircle({ tone, size, children }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, backgroundColor: colors[`${tone}Tint`] };
  return (
    <View aria-hidden style={[styles.circle, shape]}>
      {children}
    </View>
  );
}

export function IconCircle({ icon, tone = 'primary', size = 44 }) {
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon icon={icon} color={tone} size={Math.round(size * 0.45)} />
    </TintedCircle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
