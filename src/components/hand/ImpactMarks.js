import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import hand from '../../../data/hand.json';
import { HandCanvas, MotionMarkShape, RippleShape } from './HandShapes';

const NAIL_CENTER_INSET = 10;

/** Returns the offset of a spread digit's nail from the centre of the canvas. */
function getFingertipOffset({ x, y, length, spreadAngle }) {
  const angleRadians = (spreadAngle * Math.PI) / 180;
  const distance = length - NAIL_CENTER_INSET;
  return {
    x: x + distance * Math.sin(angleRadians) - hand.width / 2,
    y: y - distance * Math.cos(angleRadians) - hand.height / 2,
  };
}

const FINGERTIP_OFFSETS = Object.fromEntries(
  hand.digits.map((digit) => [digit.gesture, getFingertipOffset(digit)]),
);

function MotionMark({ pose, gesture }) {
  const progress = useDerivedValue(() => (pose.value.gesture === gesture ? pose.value.ripple : 1));
  const markStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 2,
    transform: [{ scale: 1 + 0.1 * progress.value }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, markStyle]}>
      <HandCanvas>
        <MotionMarkShape gesture={gesture} />
      </HandCanvas>
    </Animated.View>
  );
}

/** The marks that spread and fade after a gesture lands. `scale` is points per unit. */
export function ImpactMarks({ pose, scale }) {
  const rippleStyle = useAnimatedStyle(() => {
    const { gesture, ripple } = pose.value;
    const offset = FINGERTIP_OFFSETS[gesture];
    if (!offset || ripple === 1) return { opacity: 0 };
    return {
      opacity: 1 - ripple ** 2,
      transform: [
        { translateX: offset.x * scale },
        { translateY: offset.y * scale },
        { scale: 0.85 + 0.5 * ripple },
      ],
    };
  });
  return (
    <>
      <MotionMark pose={pose} gesture="clap" />
      <MotionMark pose={pose} gesture="wave" />
      <Animated.View style={[StyleSheet.absoluteFill, rippleStyle]}>
        <HandCanvas>
          <RippleShape />
        </HandCanvas>
      </Animated.View>
    </>
  );
}
