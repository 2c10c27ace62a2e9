import { StyleSheet, View } from 'react-native';
import { BeatLane, LaneLinks, PhraseLane } from './Lanes';
import { STRIP_HEIGHT } from './laneStyles';

/** `beatCount` beats of a lesson's `timeline`, from the index `startBeat`, above their phrase. */
export function LaneStrip({ timeline, startBeat, beatCount, pulseWidth }) {
  const startPulse = startBeat * timeline.pulsesPerBeat;
  const pulseCount = beatCount * timeline.pulsesPerBeat;
  const laneProps = { timeline, startPulse, endPulse: startPulse + pulseCount, pulseWidth };
  return (
    <View aria-hidden style={[styles.strip, { width: pulseCount * pulseWidth }]}>
      <View style={[styles.strip, { left: -startPulse * pulseWidth }]}>
        <BeatLane {...laneProps} />
        <PhraseLane {...laneProps} />
        <LaneLinks {...laneProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT },
});
