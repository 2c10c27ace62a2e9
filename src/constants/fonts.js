import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_700Bold,
  Inter_800ExtraBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_700Bold,
  NotoSansTamil_400Regular,
  NotoSansTamil_700Bold,
};

/**
 * The typeface of each language. Tamil letters are wider than Latin ones, hence `sizeScale`.
 * Vowel signs above and below a letter are clipped under `minLineHeightRatio`.
 */
export const TYPEFACES = {
  en: {
    families: { regular: 'Inter_400Regular', bold: 'Inter_700Bold', heavy: 'Inter_800ExtraBold' },
    sizeScale: 1,
    minLineHeightRatio: 1,
    hasUppercase: true,
  },
  ta: {
    families: {
      regular: 'NotoSansTamil_400Regular',
      bold: 'NotoSansTamil_700Bold',
      heavy: 'NotoSansTamil_700Bold',
    },
    sizeScale: 0.92,
    minLineHeightRatio: 1.4,
    hasUppercase: false,
  },
  hi: {
    families: {
      regular: 'NotoSansDevanagari_400Regular',
      bold: 'NotoSansDevanagari_700Bold',
      heavy: 'NotoSansDevanagari_700Bold',
    },
    sizeScale: 1,
    minLineHeightRatio: 1.4,
    hasUppercase: false,
  },
};
