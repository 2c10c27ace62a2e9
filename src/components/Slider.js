import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, MIN_TARGET_SIZE, radii } from '../constants/theme';
import { useLayoutWidth } from '../hooks/useLayoutWidth';
import { clampNumber } from '../lib/numbers';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 6;
// A drag must be horizontal by this distance, so that a vertical one still scrolls the screen.
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** An integer slider that seeks on tap. It ignores `value` during a drag, so the thumb never lags. */
export function Slider({
  label,
  value,
  valueText = String(value),
  min,
  max,
  accessibilityStep = 1,
  onChange,
  style,
}) {
  const [width, onLayout] = useLayoutWidth();
  const travel = Math.max(1, width - THUMB_SIZE);
  const thumbValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.value) thumbValue.value = value;
  }, [isDragging, thumbValue, value]);

  const seekToTouch = ({ x }) => {
    'worklet';
    const fraction = clampNumber((x - THUMB_SIZE / 2) / travel, 0, 1);
    const touchValue = Math.round(min + fraction * (max - min));
    if (touchValue === thumbValue.value) return;
    thumbValue.value = touchValue;
    scheduleOnRN(onChange, touchValue);
  };
  const dragGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => {
      isDragging.value = true;
    })
    .onUpdate(seekToTouch)
    .onFinalize(() => {
      isDragging.value = false;
    });
  const tapGesture = Gesture.Tap().onStart(seekToTouch);

  const stepValue = ({ nativeEvent: { actionName } }) => {
    const difference = actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    onChange(clampNumber(value + difference, min, max));
  };

  const thumbOffset = useDerivedValue(() => (travel * (thumbValue.value - min)) / (max - min));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbOffset.value + THUMB_SIZE / 2 }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbOffset.value }, { scale: isDragging.value ? 1.2 : 1 }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepValue}
        // Without a handler, VoiceOver's double tap would seek to the middle of the track.
        onAccessibilityTap={() => {}}
        onLayout={onLayout}
        style={[styles.slider, style]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.outlineColor,
  },
  fill: {
    position: 'absolute',
    right: '100%',
    width: '100%',
    height: TRACK_HEIGHT,
    backgroundColor: colors.actionFill,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.titleText,
  },
});
