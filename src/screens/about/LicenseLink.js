import { useState } from 'react';
import { StyleSheet } from 'react-native';
import licenses from '../../../data/licenses.json';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { PressableControl } from '../../components/PressableControl';
import { colors, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';

/** The name of a licence, which opens its full text. `licenseId` is a key of data/licenses.json. */
export function LicenseLink({ licenseId }) {
  const t = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const license = t(`settings.about.licenses.${licenseId}`);
  return (
    <>
      <PressableControl
        label={t('settings.about.licenseLabel', { license })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.link}
      >
        <AppText variant="control" color={colors.actionFill}>
          {license}
        </AppText>
      </PressableControl>
      <BottomSheet title={license} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {licenses[licenseId].map((paragraph, index) => (
          <AppText key={index} variant="secondary" color={colors.bodyText}>
            {paragraph}
          </AppText>
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The target overlaps the row's padding, so that the text keeps the row's spacing.
  link: {
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
