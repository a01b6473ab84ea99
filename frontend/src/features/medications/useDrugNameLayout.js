import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '@/theme';

const AVERAGE_LETTER_WIDTH = 8.5;
// Beside a short name, the subtitle still needs this much room.
const MIN_LETTER_COUNT = 12;
// The screen's gutters, a card's padding and a row's icon.
const ROW_INSET = 122;
// The same without the icon.
const FULL_WIDTH_INSET = 66;
const BADGE_WIDTH = 100;
const CHEVRON_WIDTH = 32;

/**
 * How a row keeps the longest word of `drug` on one line. Yoga has no min-content width, so the
 * word's width is estimated.
 */
export function useDrugNameLayout(drug) {
  const { width, fontScale } = useWindowDimensions();
  const { isLargeText } = useTheme();
  const letterCount = Math.max(MIN_LETTER_COUNT, ...drug.split(/[\s-]/).map((word) => word.length));
  const wordWidth = letterCount * AVERAGE_LETTER_WIDTH;
  const freeWidth = width - ROW_INSET - wordWidth * fontScale;
  const fittingFontScale = (width - FULL_WIDTH_INSET - CHEVRON_WIDTH) / wordWidth;
  return {
    isStacked: isLargeText || freeWidth < BADGE_WIDTH,
    needsFullWidth: isLargeText || freeWidth < CHEVRON_WIDTH,
    maxFontScale: Math.min(Math.max(fittingFontScale, 1), MAX_FONT_SCALE),
  };
}
