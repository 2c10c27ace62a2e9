import { StyleSheet, View } from 'react-native';
import { BeatHeading } from '../../../components/beatGrid/BeatHeading';
import { colors, radii, spacing } from '../../../constants/theme';
import { listIntegers } from '../../../lib/numbers';
import { BLOCK_INSET, BLOCK_RADIUS, LANE_HEIGHT } from './laneStyles';

const DIGIT_WIDTH = 8;

/** One beat: a dot per pulse, with its number and gesture over the first. */
export function BeatBlock({ beatIndex, gesture, pulsesPerBeat, pulseWidth, style }) {
  const headingPosition =
    pulsesPerBeat === 1 ? styles.centered : { paddingLeft: (pulseWidth - DIGIT_WIDTH) / 2 };
  return (
    <View testID="lane-beat" style={[styles.block, { width: pulsesPerBeat * pulseWidth }, style]}>
      <View style={styles.fill} />
      <BeatHeading
        beatIndex={beatIndex}
        gesture={gesture}
        style={[styles.heading, headingPosition]}
      />
      <View style={styles.dots}>
        {listIntegers(0, pulsesPerBeat).map((pulseInBeat) => (
          <View key={pulseInBeat} style={[styles.dot, pulseInBeat === 0 && styles.firstDot]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { height: LANE_HEIGHT, justifyContent: 'center', gap: 1 },
  fill: {
    position: 'absolute',
    inset: 0,
    marginHorizontal: BLOCK_INSET,
    borderRadius: BLOCK_RADIUS,
    backgroundColor: colors.outlineColor,
  },
  heading: { gap: spacing.xs },
  centered: { justifyContent: 'center' },
  dots: { flexDirection: 'row', justifyContent: 'space-around', paddingBottom: 2 },
  dot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.captionText },
  firstDot: { backgroundColor: colors.titleText },
});
