import { StyleSheet, View } from 'react-native';
import hand from '../../../../data/hand.json';
import { DigitShape, OpenPalmShape, PalmShape } from '../../../components/hand/HandShapes';
import { colors } from '../../../constants/theme';

const IDLE_COLORS = { color: colors.handFill, nailColor: colors.handNail };
const ACTIVE_COLORS = { color: colors.actionFill, nailColor: colors.handActiveNail };

function StillHandBack({ gesture, scale }) {
  const isClap = gesture === 'clap';
  return (
    <>
      <PalmShape {...(isClap ? ACTIVE_COLORS : IDLE_COLORS)} />
      {hand.digits.map((digit) => {
        const isActive = isClap || digit.gesture === gesture;
        const rotation = {
          transformOrigin: [digit.x * scale, digit.y * scale, 0],
          transform: [{ rotate: `${isClap ? digit.closedAngle : digit.spreadAngle}deg` }],
        };
        return (
          <View key={digit.gesture} style={[StyleSheet.absoluteFill, rotation]}>
            <DigitShape digit={digit} {...(isActive ? ACTIVE_COLORS : IDLE_COLORS)} />
          </View>
        );
      })}
    </>
  );
}

/** The hand making one `gesture`. Hand mounts every pose, which is too costly for a row of eight. */
export function StillHand({ gesture, height }) {
  const scale = height / hand.height;
  return (
    <View
      needsOffscreenAlphaCompositing
      style={[{ width: hand.width * scale, height }, gestureStyles[gesture]]}
    >
      {gesture === 'wave' ? <OpenPalmShape /> : <StillHandBack gesture={gesture} scale={scale} />}
    </View>
  );
}

const gestureStyles = StyleSheet.create({
  wave: { transform: [{ scaleX: -1 }] },
  none: { opacity: 0.45 },
});
