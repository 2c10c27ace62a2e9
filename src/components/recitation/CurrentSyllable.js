import { memo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { colors, typography } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSyllable } from '../../lib/labels';
import { SYLLABLE_IDS } from '../../lib/syllables';
import { AppText } from '../AppText';
import { IndexedStack } from '../IndexedStack';

const GAP_INDEX = SYLLABLE_IDS.length;
// Longer syllables, such as Tamil's tom, are too wide for the largest type.
const MAX_LARGE_TEXT_LENGTH = 3;

/** The audible syllable in large type, a dot in a gap, or `stoppedSyllable` without a playhead. */
export const CurrentSyllable = memo(function CurrentSyllable({ playhead, stoppedSyllable = 'ta' }) {
  const t = useTranslator();
  const stoppedCode = SYLLABLE_IDS.indexOf(stoppedSyllable);
  const index = useDerivedValue(() => {
    const syllableCode = playhead.value?.syllableCode ?? stoppedCode;
    return syllableCode < 0 ? GAP_INDEX : syllableCode;
  });
  return (
    <IndexedStack testID="current-syllable" index={index} height={typography.syllable.lineHeight}>
      {SYLLABLE_IDS.map((syllable) => formatSyllable(t, syllable)).map((text) => (
        <AppText
          key={text}
          variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'tempo' : 'syllable'}
          numberOfLines={1}
        >
          {text}
        </AppText>
      ))}
      <AppText variant="syllable" color={colors.captionText}>
        ·
      </AppText>
    </IndexedStack>
  );
});
