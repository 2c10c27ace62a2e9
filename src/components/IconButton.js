import { StyleSheet } from 'react-native';
import { colors, radii } from '../constants/theme';
import { Icon } from './Icon';
import { PressableControl } from './PressableControl';

/** A round button with an icon. `isPlain` leaves out the background. */
export function IconButton({ icon, size, color, isPlain = false, style, ...controlProps }) {
  return (
    <PressableControl style={[styles.button, !isPlain && styles.filled, style]} {...controlProps}>
      <Icon name={icon} size={size} color={color} />
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colors.controlBackground },
});
