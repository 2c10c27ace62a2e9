import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const VARIANTS = {
  warning: { icon: 'alert-circle', color: colors.actionFill, backgroundColor: colors.actionTint },
  error: { icon: 'warning', color: colors.errorText, backgroundColor: colors.errorTint },
  success: {
    icon: 'checkmark-circle',
    color: colors.successText,
    backgroundColor: colors.successTint,
  },
};

// Notices are pinned outside the scrolling content, which must keep some room.
const MAX_TEXT_SCALE = 1.4;

/** A tinted message, announced to screen readers, with an optional `action` of `{ title, onPress }`. */
export function Notice({ variant, icon = VARIANTS[variant].icon, title, detail, action, style }) {
  const { color, backgroundColor } = VARIANTS[variant];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.notice, !action && styles.withoutAction, { backgroundColor }, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="control" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {title}
        </AppText>
        {detail && (
          <AppText
            variant="secondary"
            color={colors.bodyText}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {detail}
          </AppText>
        )}
      </View>
      {action && <Button isCompact variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  withoutAction: { paddingRight: spacing.md },
  text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.sm },
});
