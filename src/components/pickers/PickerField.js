import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { joinLabels } from '../../lib/labels';
import { AppText } from '../AppText';
import { surfaceStyles } from '../Card';
import { Icon } from '../Icon';
import { PressableControl } from '../PressableControl';

/** Shows the `value` of a setting, with an optional `count` beside its title, and opens its picker. */
export function PickerField({ title, value, count, onPress, style }) {
  return (
    <PressableControl
      label={`${title}: ${count ? joinLabels(value, count) : value}`}
      onPress={onPress}
      style={[surfaceStyles.control, styles.field, style]}
    >
      <View style={styles.heading}>
        <AppText variant="label" color={colors.captionText}>
          {title}
        </AppText>
        {count ? (
          <AppText variant="label" color={colors.phraseHighlight}>
            {count}
          </AppText>
        ) : null}
        <Icon name="chevron-down" size="sm" color={colors.captionText} style={styles.chevron} />
      </View>
      <AppText variant="value">{value}</AppText>
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10, paddingVertical: 7 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chevron: { marginLeft: 'auto', marginRight: -2 },
});
