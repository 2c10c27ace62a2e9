import { TYPEFACES } from '../constants/fonts';
import { typography } from '../constants/theme';
import { findScriptLanguage } from '../lib/languages';
import { useLanguage } from './useLanguage';

/**
 * Returns the font style of a `typography` variant. The typeface is that of the script of `text`,
 * such as a name that the user typed, or else that of the interface language.
 */
export function useTextStyle(variant, weight = typography[variant].weight, text = '') {
  const language = useLanguage();
  const typeface = TYPEFACES[findScriptLanguage(text) ?? language];
  const { lineHeight, isUppercase } = typography[variant];
  const fontSize = typography[variant].fontSize * typeface.sizeScale;
  return {
    fontFamily: typeface.families[weight],
    fontSize,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * typeface.minLineHeightRatio)),
    ...(isUppercase && typeface.hasUppercase && { textTransform: 'uppercase', letterSpacing: 1 }),
  };
}
