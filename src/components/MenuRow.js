import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableControl } from './PressableControl';

/** A row that runs a command or, with `hasChevron`, opens a screen or sheet that sets its `value`. */
export function MenuRow({ icon, title, value, color, hasChevron = false, ...controlProps }) {
  return (
    <PressableControl
      label={value ? `${title}: ${value}` : title}
      style={styles.row}
      {...controlProps}
    >
      {icon && <Icon name={icon} color={color ?? colors.bodyText} />}
      <View style={styles.text}>
        <AppText variant="value" color={color} style={styles.title}>
          {title}
        </AppText>
        {value && (
          <AppText variant="value" weight="regular" color={colors.bodyText} style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" color={colors.captionText} />}
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
