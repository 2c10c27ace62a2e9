import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/theme';

/** The base of every tappable control: a role, a `label`, a minimum size, pressed and disabled states. */
export function PressableControl({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
