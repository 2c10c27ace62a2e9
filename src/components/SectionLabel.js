import { StyleSheet, View } from 'react-native';
import { TYPEFACES } from '../constants/fonts';
import { colors, spacing } from '../constants/theme';
import { useLanguage } from '../hooks/useLanguage';
import { AppText } from './AppText';

/** The small capital heading of a group, with an optional `detail` at the end of its line. */
export function SectionLabel({ title, detail }) {
  // A script without capitals needs a larger size to read as a heading.
  const variant = TYPEFACES[useLanguage()].hasUppercase ? 'label' : 'control';
  return (
    <View style={styles.row}>
      <AppText variant={variant} role="heading" color={colors.captionText} style={styles.title}>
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
