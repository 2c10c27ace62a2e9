import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import { applyOpacity, colors, radii, spacing } from '../../../constants/theme';
import { useCardWidth } from '../../../hooks/useCardWidth';
import { LandingMark } from './LandingMark';
import { BeatHighlight, GroupHighlight } from './LaneHighlights';
import { BeatLane, LaneLinks, PhraseLane } from './Lanes';
import { STRIP_HEIGHT } from './laneStyles';

const VIEWPORT_HEIGHT = STRIP_HEIGHT + 2 * spacing.xs;
const MAX_PULSE_WIDTH = 28;
const MIN_VISIBLE_BEATS = 2;
// The cursor stands left of centre, so that most of the view is what comes next.
const CURSOR_FRACTION = 0.34;
const CURSOR_WIDTH = 2;
const CLEAR_BACKGROUND = applyOpacity(colors.cardBackground, 0);
const EDGE_FADE = {
  colors: [colors.cardBackground, CLEAR_BACKGROUND, CLEAR_BACKGROUND, colors.cardBackground],
  locations: [0, 0.08, 0.94, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
};

/**
 * Keeps a lane that repeats every `periodPulses` under the viewport, by moving it a whole period at
 * a time. The lane then needs the views of only one period and one viewport.
 */
function RepeatingLane({ periodPulses, scrollPulse, pulseWidth, children }) {
  const repeatIndex = useDerivedValue(() => Math.floor(scrollPulse.value / periodPulses));
  const laneStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: repeatIndex.value * periodPulses * pulseWidth }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, laneStyle]}>{children}</Animated.View>;
}

/**
 * The two lanes, moving under a fixed cursor. With reduced motion they turn a page at a time and the
 * cursor steps.
 */
export const ScrollingLanes = memo(function ScrollingLanes({
  timeline,
  playhead,
  elapsedPulses,
  landingProgress,
}) {
  const [width, onLayout] = useCardWidth();
  const { pulseCount, pulsesPerBeat, pulsesPerCycle, pulsesPerPattern, groupRoles, landingPulse } =
    timeline;
  const isMotionReduced = useReducedMotion();
  const pulseWidth = Math.min(
    MAX_PULSE_WIDTH,
    Math.floor(width / (MIN_VISIBLE_BEATS * pulsesPerBeat)),
  );
  const cursorLeft = Math.round(width * CURSOR_FRACTION);
  const pulsesBefore = Math.ceil(cursorLeft / pulseWidth);
  const pulsesAfter = Math.ceil((width - cursorLeft) / pulseWidth);
  const pagePulses = (Math.ceil(pulsesAfter / pulsesPerBeat) - 1) * pulsesPerBeat;

  const cursorPulse = useDerivedValue(() => {
    const position = elapsedPulses.value % pulseCount;
    return isMotionReduced ? Math.floor(position) : position;
  });
  const pulseInPage = useDerivedValue(() => (isMotionReduced ? cursorPulse.value % pagePulses : 0));
  const scrollPulse = useDerivedValue(() => cursorPulse.value - pulseInPage.value);
  const timelineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollPulse.value * pulseWidth }],
  }));
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pulseInPage.value * pulseWidth }],
  }));
  const laneProps = { timeline, startPulse: -pulsesBefore, pulseWidth };
  const highlightProps = { timeline, playhead, elapsedPulses, pulseWidth };

  return (
    <View onLayout={onLayout} style={styles.viewport}>
      <Animated.View
        style={[
          styles.timeline,
          { left: cursorLeft, width: (pulseCount + pulsesAfter) * pulseWidth },
          timelineStyle,
        ]}
      >
        <RepeatingLane
          periodPulses={pulsesPerCycle}
          scrollPulse={scrollPulse}
          pulseWidth={pulseWidth}
        >
          <BeatLane {...laneProps} endPulse={pulsesPerCycle + pulsesAfter} />
        </RepeatingLane>
        <RepeatingLane
          periodPulses={pulsesPerPattern}
          scrollPulse={scrollPulse}
          pulseWidth={pulseWidth}
        >
          <PhraseLane {...laneProps} endPulse={pulsesPerPattern + pulsesAfter} />
        </RepeatingLane>
        <LaneLinks {...laneProps} endPulse={pulseCount + pulsesAfter} />
        <BeatHighlight {...highlightProps} />
        {groupRoles.map(
          (groupRole, groupIndex) =>
            groupRole !== 'silence' && (
              <GroupHighlight key={groupIndex} groupIndex={groupIndex} {...highlightProps} />
            ),
        )}
        {[landingPulse - pulseCount, landingPulse].map((pulseIndex) => (
          <LandingMark
            key={pulseIndex}
            offset={(pulseIndex + 0.5) * pulseWidth}
            landingProgress={landingProgress}
          />
        ))}
      </Animated.View>
      <LinearGradient {...EDGE_FADE} style={StyleSheet.absoluteFill} />
      <Animated.View
        testID="lane-cursor"
        style={[styles.cursor, { left: cursorLeft - CURSOR_WIDTH / 2 }, cursorStyle]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // Runs to the edges of the card.
  viewport: { height: VIEWPORT_HEIGHT, marginHorizontal: -spacing.sm, overflow: 'hidden' },
  timeline: { position: 'absolute', top: spacing.xs, height: STRIP_HEIGHT },
  cursor: {
    position: 'absolute',
    width: CURSOR_WIDTH,
    height: VIEWPORT_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.titleText,
  },
});
