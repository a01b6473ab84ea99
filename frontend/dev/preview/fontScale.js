import { Dimensions } from 'react-native';

let fontScale = 1;

// A browser has no font scale. This listener runs before the app's, which get the same object.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** Changes what `useWindowDimensions` reports, but not the size of any text. */
export function setFontScale(scale) {
  fontScale = scale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
