import { Appearance } from 'react-native';

export const appearance = {
  /** Native dialogs, pickers and share sheets otherwise keep the system's theme. */
  applyTheme: (themeName) =>
    Appearance.setColorScheme(themeName === 'system' ? 'unspecified' : themeName),
};
