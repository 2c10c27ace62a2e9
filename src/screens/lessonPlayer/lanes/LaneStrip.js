import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listBlocksInRange } from '../../../lib/lessons/timeline';
import { listIntegers } from '../../../lib/numbers';
import { BeatBlock } from './BeatBlock';
import { PhraseBlock } from './PhraseBlock';
import { LANE_GAP, LANE_HEIGHT, ROLE_COLORS, STRIP_HEIGHT } from './laneStyles';

const LINK_WIDTH = 3;

/**
 * `beatCount` beats of a lesson's `timeline` above the phrase recited over them. A link marks each
 * block that starts on a beat. `startBeat` counts from the timeline's start and may be negative.
 */
export const LaneStrip = memo(function LaneStrip({ timeline, startBeat, beatCount, pulseWidth }) {
  const { gestures, pulsesPerBeat, groupRoles } = timeline;
  const startPulse = startBeat * pulsesPerBeat;
  const blocks = listBlocksInRange(timeline, startPulse, startPulse + beatCount * pulsesPerBeat);
  const linkedBlocks = blocks.filter(
    (block) => block.startPulse % pulsesPerBeat === 0 && block.syllables[0] !== null,
  );
  const getLeft = (pulseIndex) => (pulseIndex - startPulse) * pulseWidth;

  return (
    <View aria-hidden style={[styles.strip, { width: beatCount * pulsesPerBeat * pulseWidth }]}>
      {listIntegers(startBeat, startBeat + beatCount).map((beat) => {
        const beatIndex = beat - Math.floor(beat / gestures.length) * gestures.length;
        return (
          <BeatBlock
            key={beat}
            beatIndex={beatIndex}
            gesture={gestures[beatIndex]}
            pulsesPerBeat={pulsesPerBeat}
            pulseWidth={pulseWidth}
            style={[styles.beat, { left: getLeft(beat * pulsesPerBeat) }]}
          />
        );
      })}
      {blocks.map((block) => (
        <PhraseBlock
          key={block.startPulse}
          syllables={block.syllables}
          groupRole={groupRoles[block.groupIndex]}
          pulseWidth={pulseWidth}
          style={[styles.phrase, { left: getLeft(block.startPulse) }]}
        />
      ))}
      {linkedBlocks.map((block) => (
        <View
          key={block.startPulse}
          style={[
            styles.link,
            {
              left: getLeft(block.startPulse + 0.5) - LINK_WIDTH / 2,
              backgroundColor: ROLE_COLORS[groupRoles[block.groupIndex]],
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT },
  beat: { position: 'absolute', top: 0 },
  phrase: { position: 'absolute', bottom: 0 },
  link: { position: 'absolute', top: LANE_HEIGHT, width: LINK_WIDTH, height: LANE_GAP },
});
