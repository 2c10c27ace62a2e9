import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { PressableControl } from './PressableControl';

/** One choice of a group. Pass `role="checkbox"` where several can be selected. */
export function Chip({ title, label = title, isSelected, style, ...controlProps }) {
  return (
    <PressableControl
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
      {...controlProps}
    >
      <AppText
        variant="value"
        align="center"
        color={isSelected ? colors.actionText : colors.bodyText}
      >
        {title}
      </AppText>
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineColor,
    backgroundColor: colors.controlBackground,
  },
  selectedChip: { borderColor: colors.actionFill, backgroundColor: colors.actionFill },
});
