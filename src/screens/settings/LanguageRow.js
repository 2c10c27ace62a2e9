import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { MenuRow } from '../../components/MenuRow';
import { OptionRow } from '../../components/pickers/OptionRow';
import { spacing } from '../../constants/theme';
import { LanguageContext, useLanguage } from '../../hooks/useLanguage';
import { useTranslator } from '../../hooks/useTranslator';
import { LANGUAGES } from '../../lib/languages';
import { useSetting } from './useSetting';

// Never translated, so that each reader finds their language whichever one is set.
const NATIVE_NAMES = { en: 'English', ta: 'தமிழ்', hi: 'हिन्दी' };

/** The language setting and its picker. null follows the device. */
export function LanguageRow() {
  const t = useTranslator();
  const interfaceLanguage = useLanguage();
  const [selectedLanguage, changeLanguage] = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const formatLanguage = (language) => NATIVE_NAMES[language] ?? t('settings.deviceLanguage');
  const selectLanguage = (language) => {
    changeLanguage(language);
    setIsSheetOpen(false);
  };

  return (
    <>
      <MenuRow
        hasChevron
        title={t('settings.language')}
        value={formatLanguage(selectedLanguage)}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        title={t('settings.language')}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup" aria-label={t('settings.language')} style={styles.options}>
          {[null, ...LANGUAGES].map((language) => (
            // The context selects the bundled font of the language's script.
            <LanguageContext key={String(language)} value={language ?? interfaceLanguage}>
              <OptionRow
                title={formatLanguage(language)}
                isSelected={language === selectedLanguage}
                onPress={() => selectLanguage(language)}
              />
            </LanguageContext>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
