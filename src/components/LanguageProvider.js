import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { LanguageContext } from '../hooks/useLanguage';
import { findDeviceLanguage } from '../lib/languages';
import { i18n } from '../locales/i18n';

/** Applies the language chosen in Settings, or else the device's, to text and fonts. */
export function LanguageProvider({ children }) {
  const deviceLocales = useLocales();
  const selectedLanguage = useSelector((state) => state.settings.language);
  const language = selectedLanguage ?? findDeviceLanguage(deviceLocales);

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <LanguageContext value={language}>{children}</LanguageContext>;
}
