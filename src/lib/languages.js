export const LANGUAGES = ['en', 'ta', 'hi'];

/** Returns the first supported language among the device's `locales`, or English. */
export function findDeviceLanguage(locales) {
  const languageCodes = locales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? 'en';
}

/**
 * Returns `ta` if `text` has Tamil letters, `hi` if it has Devanagari, `en` if it has
 * transliteration letters such as "ṭ", and otherwise null.
 */
export function findScriptLanguage(text) {
  if (/[\u0B80-\u0BFF]/.test(text)) return 'ta';
  if (/[\u0900-\u097F]/.test(text)) return 'hi';
  return /[\u1E00-\u1EFF]/.test(text) ? 'en' : null;
}
