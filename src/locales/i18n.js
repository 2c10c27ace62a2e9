// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '../lib/languages';
import { en } from './en';
import { hi } from './hi';
import { ta } from './ta';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ta: { translation: ta }, hi: { translation: hi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** A grid repeats a few syllables hundreds of times, so messages without `values` are cached. */
function createTranslator(language) {
  const translate = i18n.getFixedT(language);
  const messagesByKey = {};
  return (key, values) =>
    values ? translate(key, values) : (messagesByKey[key] ??= translate(key));
}

/** The function `t(key, values)` of each language. */
export const TRANSLATORS = Object.fromEntries(
  LANGUAGES.map((language) => [language, createTranslator(language)]),
);
