export { createStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from './layout';
export {
  FONT_ASSETS,
  getTextStyle,
  LEFT_TO_RIGHT_STYLE,
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
} from './typography';
