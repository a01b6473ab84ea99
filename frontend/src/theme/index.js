export { createStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { CONTROL_HEIGHT, MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './layout';
export { FONT_ASSETS, getTextStyle } from './typography';
