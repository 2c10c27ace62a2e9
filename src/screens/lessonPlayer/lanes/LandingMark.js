import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { colors, radii } from '../../../constants/theme';
import { STRIP_HEIGHT } from './laneStyles';

const RIPPLE_SIZE = STRIP_HEIGHT;

/**
 * The star between samam and the syllable that lands on it, centred `offset` points along the lanes.
 * It sends out a ripple as the shared value `landingProgress` runs from 0 to 1.
 */
export function LandingMark({ offset, landingProgress }) {
  const isMotionReduced = useReducedMotion();
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 1 - landingProgress.value,
    transform: [{ scale: isMotionReduced ? 1 : 0.4 + 1.4 * Math.sqrt(landingProgress.value) }],
  }));
  return (
    <View testID="landing-mark" style={[styles.mark, { left: offset - RIPPLE_SIZE / 2 }]}>
      <Animated.View style={[styles.ripple, rippleStyle]} />
      <View style={styles.disc}>
        <Icon name="star" size="sm" color={colors.actionFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 0,
    width: RIPPLE_SIZE,
    height: RIPPLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ripple: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.actionFill,
    backgroundColor: colors.actionTint,
  },
  disc: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.cardBackground },
});
