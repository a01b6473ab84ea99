import { Appearance } from 'react-native';

import { appearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the theme %s as the native color scheme %s', (themeName, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.applyTheme(themeName);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
