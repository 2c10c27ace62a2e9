import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate } from '../../lib/dates';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { PressableControl } from '../PressableControl';
import { SummaryText } from '../SummaryText';

/** A saved record: its name, summary, preview, date and menu button. Each function receives `record`. */
export const RecordRow = memo(function RecordRow({
  record,
  formatSummary,
  renderPreview,
  onOpen,
  onOpenMenu,
}) {
  const t = useTranslator();
  const summary = formatSummary(t, record);
  const date = formatDate(record.updatedAt, useLanguage());
  return (
    <Card testID="record-row">
      <PressableControl
        label={record.name}
        accessibilityHint={`${summary}, ${date}`}
        onPress={() => onOpen(record)}
        style={styles.content}
      >
        <AppText testID="record-name" variant="heading" style={styles.name}>
          {record.name}
        </AppText>
        <SummaryText variant="secondary" color={colors.bodyText}>
          {summary}
        </SummaryText>
        <View style={styles.footer}>
          <View style={styles.preview}>{renderPreview(record)}</View>
          <AppText variant="secondary" color={colors.captionText} maxFontSizeMultiplier={1.5}>
            {date}
          </AppText>
        </View>
      </PressableControl>
      <IconButton
        isPlain
        icon="ellipsis-horizontal"
        color={colors.bodyText}
        label={t('storage.records.moreActions', { name: record.name })}
        onPress={() => onOpenMenu(record)}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  name: { marginRight: MIN_TARGET_SIZE - spacing.md },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, paddingTop: spacing.xs },
  preview: { flex: 1, alignSelf: 'center' },
  menuButton: { position: 'absolute', top: 3, right: spacing.xs },
});
