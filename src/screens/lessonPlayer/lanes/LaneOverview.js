import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { applyOpacity, colors, iconSizes, radii } from '../../../constants/theme';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { listIntegers } from '../../../lib/numbers';
import { ROLE_COLORS } from './laneStyles';

const OVERVIEW_HEIGHT = 18;

function Segment({ pulseCount, color }) {
  return (
    <View style={{ flex: pulseCount }}>
      <View style={[styles.segment, { backgroundColor: color }]} />
    </View>
  );
}

/** The whole timeline in miniature: cycles above, phrases below, and a star on the landing. */
export const LaneOverview = memo(function LaneOverview({ timeline, elapsedPulses }) {
  const { blocks, cycleCount, groupRoles, landingPulse, pulseCount, pulsesPerCycle } = timeline;
  const [width, onLayout] = useLayoutWidth();
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (width * (elapsedPulses.value % pulseCount)) / pulseCount }],
  }));
  return (
    <View aria-hidden onLayout={onLayout} style={styles.overview}>
      <View style={styles.row}>
        {listIntegers(0, cycleCount).map((cycleIndex) => (
          <Segment key={cycleIndex} pulseCount={pulsesPerCycle} color={colors.inactiveFill} />
        ))}
      </View>
      <View style={styles.row}>
        {blocks.map(({ startPulse, groupIndex, syllables }) => (
          <Segment
            key={startPulse}
            pulseCount={syllables.length}
            color={applyOpacity(ROLE_COLORS[groupRoles[groupIndex]], 0.7)}
          />
        ))}
      </View>
      <View style={[styles.star, { left: (width * landingPulse) / pulseCount - iconSizes.sm / 2 }]}>
        <Icon name="star" size="sm" color={colors.actionFill} />
      </View>
      <Animated.View style={[styles.cursor, cursorStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  overview: {
    flex: 1,
    height: OVERVIEW_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    marginRight: iconSizes.sm / 2,
  },
  row: { flexDirection: 'row' },
  segment: { height: 4, marginHorizontal: 1, borderRadius: radii.pill },
  star: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.cardBackground },
  cursor: {
    position: 'absolute',
    left: -1,
    width: 2,
    height: OVERVIEW_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.titleText,
  },
});
