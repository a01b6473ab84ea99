import { createContext, use, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { darkColors, lightColors } from './colors';

// Above this font scale, content that sits side by side needs to wrap.
const MAX_REGULAR_FONT_SCALE = 1.25;

const ThemeContext = createContext({ colors: lightColors, isDark: false, isRtl: false });

/** @param {{ themeName: 'system' | 'light' | 'dark', isRtl: boolean }} props */
export function ThemeProvider({ themeName, isRtl, children }) {
  const systemThemeName = useColorScheme();
  const isDark = (themeName === 'system' ? systemThemeName : themeName) === 'dark';
  const isLargeText = useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, isRtl, isLargeText }),
    [isDark, isRtl, isLargeText],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStyles(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
