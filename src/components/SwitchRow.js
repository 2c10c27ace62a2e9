import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { PressableControl } from './PressableControl';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** A titled on/off setting. The whole row is the target. */
export function SwitchRow({ title, detail, isOn, onChange, style }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <PressableControl
      role="switch"
      label={title}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <AppText variant="value">{title}</AppText>
        {detail && (
          <AppText variant="secondary" color={colors.bodyText}>
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.inactiveFill,
  },
  activeTrack: { backgroundColor: colors.actionFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.titleText,
  },
});
