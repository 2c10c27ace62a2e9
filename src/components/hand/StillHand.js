import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import hand from '../../../data/hand.json';
import {
  DigitGroup,
  DigitShape,
  HandCanvas,
  MotionMarkShape,
  OpenPalmShape,
  PalmShape,
} from './HandShapes';

function HandBackShape({ gesture }) {
  const isClap = gesture === 'clap';
  return (
    <>
      <PalmShape isActive={isClap} />
      {hand.digits.map((digit) => (
        <DigitGroup
          key={digit.gesture}
          digit={digit}
          angle={isClap ? digit.closedAngle : digit.spreadAngle}
        >
          <DigitShape digit={digit} isActive={isClap || digit.gesture === gesture} />
        </DigitGroup>
      ))}
    </>
  );
}

/** The hand making one `gesture`, as one drawing. `hasClapMark` adds the strokes around a clap. */
export const StillHand = memo(function StillHand({ gesture, height, hasClapMark = false }) {
  const width = (height * hand.width) / hand.height;
  return (
    <View
      aria-hidden
      needsOffscreenAlphaCompositing
      style={[{ width, height }, gestureStyles[gesture]]}
    >
      <HandCanvas>
        {hasClapMark && gesture === 'clap' && <MotionMarkShape gesture={gesture} />}
        {gesture === 'wave' ? <OpenPalmShape /> : <HandBackShape gesture={gesture} />}
      </HandCanvas>
    </View>
  );
});

const gestureStyles = StyleSheet.create({
  wave: { transform: [{ scaleX: -1 }] },
  none: { opacity: 0.45 },
});
