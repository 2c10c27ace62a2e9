import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import hand from '../../../data/hand.json';
import { getGestureLift, getGestureWeight, getHandPose } from '../../lib/handPose';
import { HandBack } from './HandBack';
import { OpenPalmShape } from './HandShapes';
import { ImpactMarks } from './ImpactMarks';

const LIFT_DISTANCE = 14;
const LIFT_SCALE = 0.1;
const LIFT_DEGREES = -6;
const WAITING_SCALE = 0.08;
const WAITING_DIMMING = 0.55;
// The hand's thickness, as a fraction of its width, when it is edge-on in a turn.
const EDGE_WIDTH = 0.14;

/**
 * The hand that keeps `gestures` at the `playhead` shared value. Without a playhead, or while that
 * is null, it holds the first gesture. With reduced motion it shows one still pose per beat.
 */
export const Hand = memo(function Hand({ gestures, playhead, height }) {
  const scale = height / hand.height;
  const isMotionReduced = useReducedMotion();

  const pose = useDerivedValue(() => {
    const beatPosition = playhead?.value?.beatPosition ?? 0;
    return getHandPose(gestures, isMotionReduced ? Math.floor(beatPosition) : beatPosition);
  });
  // 1 with the palm down, −1 with the palm up.
  const turnCosine = useDerivedValue(() =>
    Math.cos(Math.PI * getGestureWeight(pose.value, ['wave'])),
  );

  const handStyle = useAnimatedStyle(() => {
    const lift = getGestureLift(pose.value, ['clap', 'wave']);
    const waitingWeight = getGestureWeight(pose.value, ['none']);
    const widthScale = Math.max(EDGE_WIDTH, Math.abs(turnCosine.value));
    return {
      opacity: 1 - WAITING_DIMMING * waitingWeight,
      transform: [
        { translateY: -LIFT_DISTANCE * scale * lift },
        { rotate: `${LIFT_DEGREES * lift}deg` },
        { scale: 1 + LIFT_SCALE * lift - WAITING_SCALE * waitingWeight },
        { scaleX: turnCosine.value < 0 ? -widthScale : widthScale },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => ({ opacity: turnCosine.value < 0 ? 0 : 1 }));
  const palmStyle = useAnimatedStyle(() => ({ opacity: turnCosine.value < 0 ? 1 : 0 }));

  return (
    <View aria-hidden style={{ width: hand.width * scale, height }}>
      <ImpactMarks pose={pose} scale={scale} />
      <Animated.View
        testID="hand"
        needsOffscreenAlphaCompositing
        style={[StyleSheet.absoluteFill, handStyle]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
          <HandBack pose={pose} scale={scale} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, palmStyle]}>
          <OpenPalmShape />
        </Animated.View>
      </Animated.View>
    </View>
  );
});
