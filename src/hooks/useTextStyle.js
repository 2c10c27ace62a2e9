import { TYPEFACES } from '../constants/fonts';
import { typography } from '../constants/theme';
import { useLanguage } from './useLanguage';

/** Returns the font style of a `typography` variant in the interface language. */
export function useTextStyle(variant, weight = typography[variant].weight) {
  const typeface = TYPEFACES[useLanguage()];
  const { lineHeight, isUppercase } = typography[variant];
  const fontSize = typography[variant].fontSize * typeface.sizeScale;
  return {
    fontFamily: typeface.families[weight],
    fontSize,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * typeface.minLineHeightRatio)),
    ...(isUppercase && typeface.hasUppercase && { textTransform: 'uppercase', letterSpacing: 1 }),
  };
}
