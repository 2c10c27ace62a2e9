import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** The small capital heading of a group, with an optional `detail` at the end of its line. */
export function SectionLabel({ title, detail }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" role="heading" color={colors.captionText} style={styles.title}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="secondary" color={colors.bodyText}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
