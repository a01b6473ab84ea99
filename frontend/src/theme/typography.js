import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_600SemiBold } from '@expo-google-fonts/noto-naskh-arabic/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

import { hasUrduLetter } from '@/utils/typedInput';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  NotoNaskhArabic_400Regular,
  NotoNaskhArabic_600SemiBold,
  Poppins_600SemiBold,
};

export const MAX_FONT_SCALE = 2;
// A header does not scroll, so it must leave room for the content.
export const MAX_HEADER_FONT_SCALE = 1.4;

// Android reads `direction`, and iOS reads `writingDirection`.
export const LEFT_TO_RIGHT_STYLE = { direction: 'ltr', writingDirection: 'ltr' };

function defineVariant(fontFamily, fontSize, lineHeight) {
  const urduFontSize = fontSize + 2;
  return {
    latin: { fontFamily, fontSize, lineHeight },
    urdu: {
      fontFamily: fontFamily.endsWith('SemiBold')
        ? 'NotoNaskhArabic_600SemiBold'
        : 'NotoNaskhArabic_400Regular',
      fontSize: urduFontSize,
      lineHeight: Math.round(urduFontSize * 1.6),
    },
  };
}

const VARIANTS = {
  display: defineVariant('Poppins_600SemiBold', 32, 42),
  title: defineVariant('Poppins_600SemiBold', 24, 32),
  heading: defineVariant('Poppins_600SemiBold', 18, 26),
  bodyStrong: defineVariant('Inter_600SemiBold', 16, 22),
  body: defineVariant('Inter_400Regular', 16, 22),
  smallStrong: defineVariant('Inter_600SemiBold', 14, 20),
  smallMedium: defineVariant('Inter_500Medium', 14, 20),
  small: defineVariant('Inter_400Regular', 14, 20),
  captionStrong: defineVariant('Inter_600SemiBold', 12, 16),
  captionMedium: defineVariant('Inter_500Medium', 12, 16),
  caption: defineVariant('Inter_400Regular', 12, 16),
};

/** The font follows the script of `text`, so a drug name stays in Inter on an Urdu screen. */
export function getTextStyle(variant, text = '') {
  return VARIANTS[variant][hasUrduLetter(text) ? 'urdu' : 'latin'];
}
