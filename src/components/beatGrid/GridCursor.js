import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { colors, radii } from '../../constants/theme';
import { useBeatIndex } from '../../hooks/useBeatIndex';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSyllable } from '../../lib/labels';
import { SYLLABLE_IDS } from '../../lib/syllables';
import { IndexedStack } from '../IndexedStack';
import { PulseSyllable } from './PulseSyllable';
import { CELL_HEIGHT, CELL_PADDING, getPulseMetrics, PULSE_HEIGHT } from './gridMetrics';

/** The outline of the audible beat and the mark on its audible pulse. The count-in has no mark. */
export const GridCursor = memo(function GridCursor({
  playhead,
  cellPositions,
  cellWidth,
  pulsesPerBeat,
}) {
  const t = useTranslator();
  const { pulseWidth, markWidth, hasSyllables } = getPulseMetrics(cellWidth, pulsesPerBeat);
  const beatIndex = useBeatIndex(playhead, -1);
  // The playhead can be one frame ahead of the props after a change of nadai.
  const pulseInBeat = useDerivedValue(() =>
    Math.min(playhead.value?.pulseInBeat ?? 0, pulsesPerBeat - 1),
  );
  const syllableCode = useDerivedValue(() => playhead.value?.syllableCode ?? -1);
  const isCountIn = useDerivedValue(() => playhead.value?.cycleIndex < 0);

  const beatStyle = useAnimatedStyle(() => {
    const position = cellPositions[beatIndex.value];
    if (!position) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: position.left }, { translateY: position.top }] };
  });
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: isCountIn.value ? 0 : 1,
    transform: [{ translateX: pulseInBeat.value * pulseWidth + (pulseWidth - markWidth) / 2 }],
  }));

  return (
    <Animated.View testID="beat-cursor" style={[styles.beat, { width: cellWidth }, beatStyle]}>
      <View style={styles.outline} />
      <Animated.View style={[styles.pulse, { width: markWidth }, pulseStyle]}>
        {hasSyllables && (
          <IndexedStack index={syllableCode} height={PULSE_HEIGHT}>
            {SYLLABLE_IDS.map((syllable) => (
              <PulseSyllable
                key={syllable}
                isBold
                text={formatSyllable(t, syllable)}
                color={colors.actionText}
              />
            ))}
          </IndexedStack>
        )}
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  beat: { position: 'absolute', top: 0, left: 0, height: CELL_HEIGHT },
  outline: {
    flex: 1,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.actionFill,
  },
  pulse: {
    position: 'absolute',
    left: CELL_PADDING,
    bottom: CELL_PADDING,
    height: PULSE_HEIGHT,
    borderRadius: radii.mark,
    backgroundColor: colors.actionFill,
  },
});
