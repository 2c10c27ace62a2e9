import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { typography } from '../../constants/theme';
import { MAX_ROW_SYLLABLES } from '../../lib/lineBreaks';
import { CurrentSyllable } from './CurrentSyllable';
import { PhraseLine } from './PhraseLine';

export const RECITATION_HEIGHT = typography.syllable.lineHeight + typography.value.lineHeight;

/**
 * The audible syllable above its phrase. When `isDense` (see isRecitationDense), or with reduced
 * motion, it shows the whole phrase, still, in place of flashing syllables.
 */
export const Recitation = memo(function Recitation({ syllables, audibleCount, isDense, playhead }) {
  const isMotionReduced = useReducedMotion();
  const isShort = syllables.length <= MAX_ROW_SYLLABLES;

  if (isDense || isMotionReduced) {
    return (
      <View style={styles.recitation}>
        <PhraseLine
          syllables={syllables}
          audibleCount={audibleCount}
          variant={isShort ? 'title' : 'subtitle'}
        />
      </View>
    );
  }
  return (
    <View style={styles.recitation}>
      <CurrentSyllable playhead={playhead} stoppedSyllable={syllables[0]} />
      {syllables.length > 1 && (
        <PhraseLine
          syllables={syllables}
          audibleCount={audibleCount}
          playhead={playhead}
          variant={isShort ? 'value' : 'control'}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  recitation: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: RECITATION_HEIGHT,
  },
});
