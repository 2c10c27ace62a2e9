import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { surfaceStyles } from '../Card';
import { Icon } from '../Icon';
import { PressableControl } from '../PressableControl';

/** Shows the `value` of a setting and opens its picker. */
export function PickerField({ title, value, onPress }) {
  return (
    <PressableControl
      label={`${title}: ${value}`}
      onPress={onPress}
      style={[surfaceStyles.control, styles.field]}
    >
      <View style={styles.heading}>
        <AppText variant="label" color={colors.captionText}>
          {title}
        </AppText>
        <Icon name="chevron-down" size="sm" color={colors.captionText} />
      </View>
      <AppText variant="value">{value}</AppText>
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10, paddingVertical: 7 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
