import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import { colors, typography } from '../../constants/theme';
import { formatSyllable } from '../../lib/labels';
import { SYLLABLE_IDS } from '../../lib/syllables';
import { AppText } from '../AppText';
import { IndexedStack } from '../IndexedStack';

const GAP_INDEX = SYLLABLE_IDS.length;

/** The audible syllable in large type, a dot in a gap, or `stoppedSyllable` without a playhead. */
export const CurrentSyllable = memo(function CurrentSyllable({
  playhead,
  stoppedSyllable = 'ta',
  variant = 'syllable',
}) {
  const { t } = useTranslation();
  const stoppedCode = SYLLABLE_IDS.indexOf(stoppedSyllable);
  const index = useDerivedValue(() => {
    const syllableCode = playhead.value?.syllableCode ?? stoppedCode;
    return syllableCode < 0 ? GAP_INDEX : syllableCode;
  });
  return (
    <IndexedStack testID="current-syllable" index={index} height={typography[variant].lineHeight}>
      {SYLLABLE_IDS.map((syllable) => (
        <AppText key={syllable} variant={variant} numberOfLines={1} maxFontSizeMultiplier={1}>
          {formatSyllable(t, syllable)}
        </AppText>
      ))}
      <AppText variant={variant} color={colors.captionText} maxFontSizeMultiplier={1}>
        ·
      </AppText>
    </IndexedStack>
  );
});
