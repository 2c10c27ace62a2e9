import hand from '../../data/hand.json';

const { motion } = hand;

/** Interpolates `values`, one per entry of `motion.phases`, at a `phase` from 0 to 1. */
function interpolateKeyframes(values, phase) {
  'worklet';
  const { phases } = motion;
  const endIndex = Math.max(
    1,
    phases.findIndex((keyframePhase) => keyframePhase >= phase),
  );
  const startIndex = endIndex - 1;
  const fraction = (phase - phases[startIndex]) / (phases[endIndex] - phases[startIndex]);
  return values[startIndex] + fraction * (values[endIndex] - values[startIndex]);
}

/**
 * Returns the hand's state at `beatPosition`. Three values run from 0 to 1 within the beat: `lift`
 * (raised for the next gesture), `transition` (toward the next gesture) and `ripple` (impact marks).
 */
export function getHandPose(gestures, beatPosition) {
  'worklet';
  const beatIndex = Math.floor(beatPosition);
  const phase = beatPosition - beatIndex;
  return {
    gesture: gestures[beatIndex % gestures.length],
    nextGesture: gestures[(beatIndex + 1) % gestures.length],
    lift: interpolateKeyframes(motion.lift, phase),
    transition: interpolateKeyframes(motion.transition, phase),
    ripple: interpolateKeyframes(motion.ripple, phase),
  };
}

/** Returns how far `pose` has taken the shape of any of `gestures`, from 0 to 1. */
export function getGestureWeight(pose, gestures) {
  'worklet';
  const startWeight = gestures.includes(pose.gesture) ? 1 : 0;
  const endWeight = gestures.includes(pose.nextGesture) ? 1 : 0;
  return startWeight + pose.transition * (endWeight - startWeight);
}

/** Returns how far `pose` is raised to make any of `gestures` on the next beat, from 0 to 1. */
export function getGestureLift(pose, gestures) {
  'worklet';
  return gestures.includes(pose.nextGesture) ? pose.lift : 0;
}
