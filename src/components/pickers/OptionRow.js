import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableControl } from '../PressableControl';

/** One choice in a picker sheet: a `title`, an optional `detail`, and `children` as its picture. */
export function OptionRow({ title, detail, isSelected, onPress, children }) {
  return (
    <PressableControl
      role="radio"
      label={detail ? `${title}, ${detail}` : title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="heading" style={styles.text}>
            {title}
          </AppText>
          {detail && (
            <AppText variant="secondary" color={colors.bodyText} style={styles.text}>
              {detail}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {isSelected && <Icon name="checkmark-circle" size="lg" color={colors.actionFill} />}
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  row: {
    // As high without the check mark as with it.
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineColor,
    backgroundColor: colors.controlBackground,
  },
  selectedRow: {
    borderColor: colors.actionFill,
    backgroundColor: applyOpacity(colors.actionFill, 0.08),
  },
  content: { flex: 1, gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
