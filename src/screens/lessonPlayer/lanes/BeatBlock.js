import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, radii } from '../../../constants/theme';
import { getGestureColor } from '../../../lib/gestureColor';
import { listIntegers } from '../../../lib/numbers';
import { BLOCK_INSET, BLOCK_RADIUS, LANE_HEIGHT } from './laneStyles';

const NUMBER_WIDTH = 16;

/** One beat: a dot per pulse, with its number and gesture over the first. */
export function BeatBlock({ beatIndex, gesture, pulsesPerBeat, pulseWidth, style }) {
  const { t } = useTranslation();
  return (
    <View testID="lane-beat" style={[styles.block, { width: pulsesPerBeat * pulseWidth }, style]}>
      <View style={styles.fill} />
      <View style={[styles.heading, { paddingLeft: (pulseWidth - NUMBER_WIDTH) / 2 }]}>
        <AppText
          variant="control"
          weight="heavy"
          align="center"
          maxFontSizeMultiplier={1}
          color={beatIndex === 0 ? colors.actionFill : colors.titleText}
          style={styles.number}
        >
          {beatIndex + 1}
        </AppText>
        {pulsesPerBeat > 1 && (
          <AppText
            variant="diagram"
            weight="bold"
            numberOfLines={1}
            color={getGestureColor(gesture)}
            style={styles.gesture}
          >
            {t(`music.gestures.${gesture}`)}
          </AppText>
        )}
      </View>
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
  heading: { flexDirection: 'row', alignItems: 'center' },
  number: { width: NUMBER_WIDTH },
  gesture: { flex: 1 },
  dots: { flexDirection: 'row', justifyContent: 'space-around', paddingBottom: 2 },
  dot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.captionText },
  firstDot: { backgroundColor: colors.titleText },
});
