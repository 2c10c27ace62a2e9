import { StyleSheet, View } from 'react-native';
import { listBlocksInRange } from '../../../lib/lessons/timeline';
import { listIntegers } from '../../../lib/numbers';
import { BeatBlock } from './BeatBlock';
import { PhraseBlock } from './PhraseBlock';
import { LANE_GAP, LANE_HEIGHT, ROLE_COLORS } from './laneStyles';

// Each component draws a lesson's `timeline` from `startPulse`, which may be negative, up to
// `endPulse`. Pulse 0 is at the left edge of the parent.

const LINK_WIDTH = 3;

export function BeatLane({ timeline, startPulse, endPulse, pulseWidth }) {
  const { gestures, pulsesPerBeat } = timeline;
  const beats = listIntegers(
    Math.floor(startPulse / pulsesPerBeat),
    Math.ceil(endPulse / pulsesPerBeat),
  );
  return beats.map((beat) => {
    const beatIndex = beat - Math.floor(beat / gestures.length) * gestures.length;
    return (
      <BeatBlock
        key={beat}
        beatIndex={beatIndex}
        gesture={gestures[beatIndex]}
        pulsesPerBeat={pulsesPerBeat}
        pulseWidth={pulseWidth}
        style={[styles.beat, { left: beat * pulsesPerBeat * pulseWidth }]}
      />
    );
  });
}

export function PhraseLane({ timeline, startPulse, endPulse, pulseWidth }) {
  return listBlocksInRange(timeline, startPulse, endPulse).map((block) => (
    <PhraseBlock
      key={block.startPulse}
      syllables={block.syllables}
      groupRole={timeline.groupRoles[block.groupIndex]}
      pulseWidth={pulseWidth}
      style={[styles.phrase, { left: block.startPulse * pulseWidth }]}
    />
  ));
}

/** A link between the lanes for each block that starts on a beat. */
export function LaneLinks({ timeline, startPulse, endPulse, pulseWidth }) {
  const linkedBlocks = listBlocksInRange(timeline, startPulse, endPulse).filter(
    (block) => block.startPulse % timeline.pulsesPerBeat === 0 && block.syllables[0] !== null,
  );
  return linkedBlocks.map((block) => (
    <View
      key={block.startPulse}
      style={[
        styles.link,
        {
          left: (block.startPulse + 0.5) * pulseWidth - LINK_WIDTH / 2,
          backgroundColor: ROLE_COLORS[timeline.groupRoles[block.groupIndex]],
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  beat: { position: 'absolute', top: 0 },
  phrase: { position: 'absolute', bottom: 0 },
  link: { position: 'absolute', top: LANE_HEIGHT, width: LINK_WIDTH, height: LANE_GAP },
});
