import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import { applyOpacity, colors, radii, spacing } from '../../../constants/theme';
import { LandingMark } from './LandingMark';
import { BeatHighlight, GroupHighlight } from './LaneHighlights';
import { LaneStrip } from './LaneStrip';
import { STRIP_HEIGHT } from './laneStyles';

export const VIEWPORT_HEIGHT = STRIP_HEIGHT + 2 * spacing.xs;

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
 * The two lanes, moving under a fixed cursor. The whole timeline is rendered once, with enough of
 * its neighbouring repeats that the wrap to its start cannot be seen. With reduced motion the lanes
 * turn a page at a time and the cursor steps.
 */
export const ScrollingLanes = memo(function ScrollingLanes({
  timeline,
  playhead,
  elapsedPulses,
  landingProgress,
  width,
}) {
  const { pulseCount, pulsesPerBeat, groupRoles, landingPulse } = timeline;
  const isMotionReduced = useReducedMotion();
  const pulseWidth = Math.min(
    MAX_PULSE_WIDTH,
    Math.floor(width / (MIN_VISIBLE_BEATS * pulsesPerBeat)),
  );
  const beatWidth = pulsesPerBeat * pulseWidth;
  const cursorLeft = Math.round(width * CURSOR_FRACTION);
  const beatsBefore = Math.ceil(cursorLeft / beatWidth);
  const beatsAfter = Math.ceil((width - cursorLeft) / beatWidth);
  const beatCount = beatsBefore + pulseCount / pulsesPerBeat + beatsAfter;
  const pagePulses = (beatsAfter - 1) * pulsesPerBeat;

  const cursorPulse = useDerivedValue(() => {
    const position = elapsedPulses.value % pulseCount;
    return isMotionReduced ? Math.floor(position) : position;
  });
  const pulseInPage = useDerivedValue(() => (isMotionReduced ? cursorPulse.value % pagePulses : 0));
  const timelineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pulseInPage.value - cursorPulse.value) * pulseWidth }],
  }));
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pulseInPage.value * pulseWidth }],
  }));
  const highlightProps = { timeline, playhead, elapsedPulses, pulseWidth };

  return (
    <View style={styles.viewport}>
      <Animated.View
        style={[styles.timeline, { left: cursorLeft, width: beatCount * beatWidth }, timelineStyle]}
      >
        <View style={{ left: -beatsBefore * beatWidth }}>
          <LaneStrip
            timeline={timeline}
            startBeat={-beatsBefore}
            beatCount={beatCount}
            pulseWidth={pulseWidth}
          />
        </View>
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
  viewport: { height: VIEWPORT_HEIGHT, overflow: 'hidden' },
  timeline: { position: 'absolute', top: spacing.xs },
  cursor: {
    position: 'absolute',
    width: CURSOR_WIDTH,
    height: VIEWPORT_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.titleText,
  },
});
