import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TARGET_SIZE, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a tab: a large title, with `children` as actions. */
export function TabHeader({ title, children }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText variant="title" role="heading" style={styles.tabTitle}>
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** The header of a stack screen: Back, a centred title, and `children` as actions. */
export function StackHeader({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          isPlain
          icon="chevron-back"
          size="lg"
          color={colors.actionFill}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
      </View>
      <AppText variant="heading" role="heading" align="center" style={styles.stackTitle}>
        {title}
      </AppText>
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_TARGET_SIZE + spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  tabHeader: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  tabTitle: { flexGrow: 1 },
  stackTitle: { flexShrink: 1 },
  side: { flex: 1, flexDirection: 'row', minWidth: 64 },
  // Aligns the chevron, not its target, with the screen's content.
  backButton: { marginLeft: -spacing.md },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
