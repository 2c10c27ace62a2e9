import { TRANSLATORS } from '../locales/i18n';
import { useLanguage } from './useLanguage';

/**
 * Returns `t` for the interface language. It replaces react-i18next's useTranslation, which
 * subscribes to the i18next instance and copies it in every component that mounts.
 */
export function useTranslator() {
  return TRANSLATORS[useLanguage()];
}
