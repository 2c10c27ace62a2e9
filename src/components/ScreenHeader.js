import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TARGET_SIZE, spacing } from '../constants/theme';
import { useLayoutWidth } from '../hooks/useLayoutWidth';
import { useTranslator } from '../hooks/useTranslator';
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

const BackButton = memo(function BackButton() {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <IconButton
      isPlain
      icon="chevron-back"
      size="lg"
      color={colors.actionFill}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      style={styles.backButton}
    />
  );
});

/** The header of a stack screen: Back, a centred title, and `children` as actions. */
export function StackHeader({ title, children }) {
  const [actionsWidth, onActionsLayout] = useLayoutWidth();
  return (
    <View style={styles.header}>
      <View style={[styles.backArea, { width: actionsWidth }]}>
        <BackButton />
      </View>
      <AppText
        variant="heading"
        role="heading"
        maxFontSizeMultiplier={1.3}
        align="center"
        style={styles.stackTitle}
      >
        {title}
      </AppText>
      <View onLayout={onActionsLayout} style={[styles.actions, styles.stackActions]}>
        {children}
      </View>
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
  tabHeader: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  tabTitle: { flexGrow: 1 },
  stackTitle: { flex: 1, minWidth: 120 },
  // As wide as the actions, to centre the title, while the title has room.
  backArea: { flexDirection: 'row', flexShrink: 1, minWidth: MIN_TARGET_SIZE },
  stackActions: { minWidth: MIN_TARGET_SIZE },
  // Aligns the chevron, not its target, with the screen's content.
  backButton: { marginLeft: -spacing.md },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
