import { TYPEFACES } from '../constants/fonts';
import { typography } from '../constants/theme';
import { findScriptLanguage } from '../lib/languages';
import { useFontScale } from './useFontScale';
import { useLanguage } from './useLanguage';

/**
 * Returns the font style of a `typography` variant at the phone's text size, up to `maxScale`. The
 * typeface is that of the script of `text`, such as a name that the user typed, or else that of the
 * interface language. Use it with `allowFontScaling={false}`.
 */
export function useTextStyle(
  variant,
  { weight = typography[variant].weight, maxScale = typography[variant].maxScale, text = '' } = {},
) {
  const language = useLanguage();
  // Scaled here, because Android applies maxFontSizeMultiplier to fontSize but not to lineHeight.
  const scale = Math.min(useFontScale(), maxScale);
  const typeface = TYPEFACES[findScriptLanguage(text) ?? language];
  const { lineHeight, isUppercase } = typography[variant];
  const fontSize = typography[variant].fontSize * typeface.sizeScale;
  return {
    fontFamily: typeface.families[weight],
    fontSize: scale * fontSize,
    lineHeight: scale * Math.max(lineHeight, Math.round(fontSize * typeface.minLineHeightRatio)),
    ...(isUppercase && typeface.hasUppercase && { textTransform: 'uppercase', letterSpacing: 1 }),
  };
}
