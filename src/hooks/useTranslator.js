import { TRANSLATORS } from '../locales/i18n';
import { useLanguage } from './useLanguage';

/**
 * Returns `t` for the nearest LanguageContext, including one that is set only to choose a font. It is
 * cheaper than react-i18next's useTranslation, which copies the i18next instance in every component.
 */
export function useTranslator() {
  return TRANSLATORS[useLanguage()];
}
