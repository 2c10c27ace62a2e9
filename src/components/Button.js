import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableControl } from './PressableControl';

const VARIANTS = {
  primary: { backgroundColor: colors.actionFill, color: colors.actionText },
  secondary: { backgroundColor: colors.controlBackground, color: colors.titleText },
  accent: { backgroundColor: colors.controlBackground, color: colors.actionFill },
  success: { backgroundColor: colors.controlBackground, color: colors.successText },
  secondaryDestructive: { backgroundColor: colors.controlBackground, color: colors.errorText },
  destructive: { backgroundColor: colors.errorText, color: colors.actionText },
  text: { backgroundColor: colors.transparent, color: colors.actionFill },
};

// A compact button shares its row with a title or other controls.
const COMPACT_MAX_TEXT_SCALE = 1.3;

/** A button that shows `title`. `label` replaces the title for screen readers; `isCompact` makes a pill. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'secondary',
  isCompact = false,
  style,
  ...controlProps
}) {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <PressableControl
      label={label}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor },
        style,
      ]}
      {...controlProps}
    >
      {icon && <Icon name={icon} size={isCompact ? 'sm' : 'md'} color={color} />}
      <AppText
        variant={isCompact ? 'control' : 'value'}
        color={color}
        align="center"
        style={styles.title}
        {...(isCompact && { maxFontSizeMultiplier: COMPACT_MAX_TEXT_SCALE })}
      >
        {title}
      </AppText>
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { paddingHorizontal: 14, borderRadius: radii.pill },
  title: { flexShrink: 1 },
});
