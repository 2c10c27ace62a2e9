import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { MAX_PHRASE_TEXT_SCALE } from '../../../components/phrase/TileFace';
import { colors, jatiColors, radii, spacing } from '../../../constants/theme';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useTranslator } from '../../../hooks/useTranslator';
import { listIntegers } from '../../../lib/numbers';
import { useIsCompact } from '../useIsCompact';

const ILLUSTRATED_JATIS = [3, 4, 5];

/** A sum of jatis, drawn with one bar per pulse. */
function JatiIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      {ILLUSTRATED_JATIS.map((units, jatiIndex) => (
        <Fragment key={units}>
          {jatiIndex > 0 && <Icon name="add" color={colors.captionText} />}
          {listIntegers(0, units).map((pulseIndex) => (
            <View
              key={pulseIndex}
              style={[
                styles.pulse,
                pulseIndex === 0 && styles.firstPulse,
                { backgroundColor: jatiColors[units] },
              ]}
            />
          ))}
        </Fragment>
      ))}
    </View>
  );
}

export function EmptyTimeline() {
  const t = useTranslator();
  const openScreen = useOpenScreen();
  const isCompact = useIsCompact();
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_PHRASE_TEXT_SCALE };
  return (
    <View style={styles.timeline}>
      {!isCompact && <JatiIllustration />}
      <AppText variant="heading" {...textProps}>
        {t('explorer.timeline.emptyTitle')}
      </AppText>
      <AppText variant="secondary" color={colors.bodyText} {...textProps}>
        {t('explorer.timeline.emptyDetail')}
      </AppText>
      <Button
        isCompact
        variant="text"
        icon="create-outline"
        title={t('explorer.import.title')}
        onPress={() => openScreen('PhraseImport')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inactiveFill,
  },
  illustration: { flexDirection: 'row', alignItems: 'center', gap: 4, marginBottom: spacing.md },
  pulse: { width: 8, height: 22, borderRadius: radii.pill, opacity: 0.55 },
  firstPulse: { height: 38, opacity: 1 },
});
