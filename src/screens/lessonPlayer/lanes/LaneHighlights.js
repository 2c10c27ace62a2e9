import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { colors } from '../../../constants/theme';
import { findAudibleBlock } from '../../../lib/lessons/timeline';
import { PhraseBlock } from './PhraseBlock';
import { BLOCK_INSET, BLOCK_RADIUS, LANE_HEIGHT } from './laneStyles';

// Both highlights are positioned from the timeline's first pulse, and hidden while stopped.

/** The outline of the audible beat. */
export function BeatHighlight({ timeline, playhead, elapsedPulses, pulseWidth }) {
  const { pulseCount, pulsesPerBeat } = timeline;
  const beatWidth = pulsesPerBeat * pulseWidth;
  const beat = useDerivedValue(() =>
    playhead.value ? Math.floor((elapsedPulses.value % pulseCount) / pulsesPerBeat) : -1,
  );
  const beatStyle = useAnimatedStyle(() => ({
    opacity: beat.value < 0 ? 0 : 1,
    transform: [{ translateX: beat.value * beatWidth }],
  }));
  return <Animated.View style={[styles.beat, { width: beatWidth - 2 * BLOCK_INSET }, beatStyle]} />;
}

/** A solid copy of the pattern's group `groupIndex`, laid over that group while it is audible. */
export function GroupHighlight({ timeline, playhead, elapsedPulses, pulseWidth, groupIndex }) {
  const startPulse = useDerivedValue(() => {
    const block = findAudibleBlock(timeline, elapsedPulses.value);
    return playhead.value && block.groupIndex === groupIndex ? block.startPulse : -1;
  });
  const blockStyle = useAnimatedStyle(() => ({
    opacity: startPulse.value < 0 ? 0 : 1,
    transform: [{ translateX: startPulse.value * pulseWidth }],
  }));
  return (
    <Animated.View testID="phrase-highlight" style={[styles.group, blockStyle]}>
      <PhraseBlock
        isAudible
        syllables={timeline.blocks[groupIndex].syllables}
        groupRole={timeline.groupRoles[groupIndex]}
        pulseWidth={pulseWidth}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  beat: {
    position: 'absolute',
    top: 0,
    left: BLOCK_INSET,
    height: LANE_HEIGHT,
    borderRadius: BLOCK_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.actionFill,
  },
  group: { position: 'absolute', bottom: 0, left: 0 },
});
