import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { colors, iconSizes, radii } from '../../../constants/theme';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { listIntegers } from '../../../lib/numbers';
import { ROLE_COLORS } from './laneStyles';

const OVERVIEW_HEIGHT = 18;
const SEGMENT_HEIGHT = 4;
const SEGMENT_GAP = 2;
const CYCLE_ROW_Y = (OVERVIEW_HEIGHT - SEGMENT_HEIGHT - SEGMENT_GAP) / 2;
const BLOCK_ROW_Y = OVERVIEW_HEIGHT - CYCLE_ROW_Y;

/** A rounded bar for each `{ startPulse, pulseCount }` of `ranges`, as one path. */
function Segments({ ranges, pulseWidth, y, ...pathProps }) {
  // The round caps add SEGMENT_HEIGHT to a line's length.
  const inset = (SEGMENT_HEIGHT + SEGMENT_GAP) / 2;
  const lines = ranges.map(
    ({ startPulse, pulseCount }) =>
      `M${startPulse * pulseWidth + inset} ${y}h${Math.max(0, pulseCount * pulseWidth - 2 * inset)}`,
  );
  return (
    <Path d={lines.join('')} strokeWidth={SEGMENT_HEIGHT} strokeLinecap="round" {...pathProps} />
  );
}

/** The whole timeline in miniature: cycles above, phrases below, and a star on the landing. */
export const LaneOverview = memo(function LaneOverview({ timeline, elapsedPulses }) {
  const { blocks, cycleCount, groupRoles, landingPulse, pulseCount, pulsesPerCycle } = timeline;
  const [width, onLayout] = useLayoutWidth();
  const pulseWidth = width / pulseCount;
  // In whole points, because it moves only a few a second.
  const cursorOffset = useDerivedValue(() =>
    Math.round((elapsedPulses.value % pulseCount) * pulseWidth),
  );
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cursorOffset.value }],
  }));

  const cycleRanges = listIntegers(0, cycleCount).map((cycleIndex) => ({
    startPulse: cycleIndex * pulsesPerCycle,
    pulseCount: pulsesPerCycle,
  }));
  const listRoleRanges = (groupRole) =>
    blocks
      .filter(({ groupIndex }) => groupRoles[groupIndex] === groupRole)
      .map(({ startPulse, syllables }) => ({ startPulse, pulseCount: syllables.length }));

  return (
    <View aria-hidden onLayout={onLayout} style={styles.overview}>
      {width > 0 && (
        <>
          <Svg width={width} height={OVERVIEW_HEIGHT} style={StyleSheet.absoluteFill}>
            <Segments
              ranges={cycleRanges}
              pulseWidth={pulseWidth}
              y={CYCLE_ROW_Y}
              stroke={colors.inactiveFill}
            />
            {[...new Set(groupRoles)].map((groupRole) => (
              <Segments
                key={groupRole}
                ranges={listRoleRanges(groupRole)}
                pulseWidth={pulseWidth}
                y={BLOCK_ROW_Y}
                stroke={ROLE_COLORS[groupRole]}
                strokeOpacity={0.7}
              />
            ))}
          </Svg>
          <View style={[styles.star, { left: landingPulse * pulseWidth - iconSizes.sm / 2 }]}>
            <Icon name="star" size="sm" color={colors.actionFill} />
          </View>
          <Animated.View style={[styles.cursor, cursorStyle]} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  overview: {
    flex: 1,
    height: OVERVIEW_HEIGHT,
    justifyContent: 'center',
    marginRight: iconSizes.sm / 2,
  },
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
