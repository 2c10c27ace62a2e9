import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import hand from '../../../data/hand.json';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { getGestureLift, getGestureWeight, getHandPose } from '../../lib/handPose';
import { HandBack } from './HandBack';
import { HandCanvas, OpenPalmShape } from './HandShapes';
import { ImpactMarks } from './ImpactMarks';
import { StillHand } from './StillHand';

const { amplitudes } = hand;

function AnimatedHand({ gestures, playhead, height }) {
  const scale = height / hand.height;
  const isMotionReduced = useReducedMotion();

  const pose = useDerivedValue(() => {
    const beatPosition = playhead.value?.beatPosition ?? 0;
    return getHandPose(gestures, isMotionReduced ? Math.floor(beatPosition) : beatPosition);
  });
  // 1 with the palm down, −1 with the palm up.
  const turnCosine = useDerivedValue(() =>
    Math.cos(Math.PI * getGestureWeight(pose.value, ['wave'])),
  );

  const handStyle = useAnimatedStyle(() => {
    const lift = getGestureLift(pose.value, ['clap', 'wave']);
    const waitingWeight = getGestureWeight(pose.value, ['none']);
    // Edge-on in a turn, the hand still has its thickness.
    const widthScale = Math.max(amplitudes.edgeWidth, Math.abs(turnCosine.value));
    return {
      opacity: 1 - amplitudes.waitingDimming * waitingWeight,
      transform: [
        { translateY: -amplitudes.liftDistance * scale * lift },
        { rotate: `${amplitudes.liftDegrees * lift}deg` },
        { scale: 1 + amplitudes.liftScale * lift - amplitudes.waitingScale * waitingWeight },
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
          <HandCanvas>
            <OpenPalmShape />
          </HandCanvas>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

/**
 * The hand that keeps `gestures` at the `playhead` shared value. While that is null, it holds the
 * first gesture. With reduced motion it shows one still pose per beat.
 */
export const Hand = memo(function Hand({ gestures, playhead, height }) {
  const areLayersMounted = useDeferredMount();
  if (!areLayersMounted) return <StillHand hasClapMark gesture={gestures[0]} height={height} />;
  return <AnimatedHand gestures={gestures} playhead={playhead} height={height} />;
});
