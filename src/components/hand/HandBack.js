import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import hand from '../../../data/hand.json';
import { getGestureLift, getGestureWeight } from '../../lib/handPose';
import { DigitShape, HandCanvas, PalmShape } from './HandShapes';

const FINGER_GESTURES = hand.digits.map((digit) => digit.gesture);
const { amplitudes } = hand;

function Digit({ digit, pose, currentGesture, clapWeight, scale }) {
  const { gesture, spreadAngle, closedAngle } = digit;
  // Seen from above, a raised digit looks shorter.
  const lengthScale = useDerivedValue(() => {
    const idleWeight =
      getGestureWeight(pose.value, FINGER_GESTURES) - getGestureWeight(pose.value, [gesture]);
    const lift = getGestureLift(pose.value, [gesture]);
    return 1 - amplitudes.idleForeshortening * idleWeight - amplitudes.liftForeshortening * lift;
  });

  const digitStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${interpolate(clapWeight.value, [0, 1], [spreadAngle, closedAngle])}deg` },
      { scaleY: lengthScale.value },
    ],
  }));
  const activeStyle = useAnimatedStyle(() => ({
    opacity: ['clap', gesture].includes(currentGesture.value) ? 1 : 0,
  }));

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { transformOrigin: [digit.x * scale, digit.y * scale, 0] },
        digitStyle,
      ]}
    >
      <HandCanvas origin={digit}>
        <DigitShape digit={digit} />
      </HandCanvas>
      <Animated.View style={[StyleSheet.absoluteFill, activeStyle]}>
        <HandCanvas origin={digit}>
          <DigitShape digit={digit} isActive />
        </HandCanvas>
      </Animated.View>
    </Animated.View>
  );
}

/**
 * The back of the hand. Its digits close for a clap and count one at a time; the part that lands
 * takes the action colour on the beat. `scale` is points per unit.
 */
export function HandBack({ pose, scale }) {
  const clapWeight = useDerivedValue(() => getGestureWeight(pose.value, ['clap']));
  const currentGesture = useDerivedValue(() => pose.value.gesture);
  const idlePalmStyle = useAnimatedStyle(() => ({
    opacity: currentGesture.value === 'clap' ? 0 : 1,
  }));
  const activePalmStyle = useAnimatedStyle(() => ({
    opacity: currentGesture.value === 'clap' ? 1 : 0,
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, idlePalmStyle]}>
        <HandCanvas>
          <PalmShape />
        </HandCanvas>
      </Animated.View>
      {hand.digits.map((digit) => (
        <Digit
          key={digit.gesture}
          digit={digit}
          pose={pose}
          currentGesture={currentGesture}
          clapWeight={clapWeight}
          scale={scale}
        />
      ))}
      <Animated.View style={[StyleSheet.absoluteFill, activePalmStyle]}>
        <HandCanvas>
          <PalmShape isActive />
        </HandCanvas>
      </Animated.View>
    </>
  );
}
