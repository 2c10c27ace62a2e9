import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { surfaceStyles } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PressableControl } from '../../../components/PressableControl';
import { colors, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { listEnabledOptions } from '../../../lib/trainer/trainerOptions';

// The title and the summary share one row.
const MAX_TEXT_SCALE = 1.4;

function formatSummary(t, optionNames) {
  if (optionNames.length === 0) return t('trainer.off');
  if (optionNames.length === 1) return t(`trainer.${optionNames[0]}.title`);
  return t('trainer.enabledOptions', { optionCount: optionNames.length });
}

/** Opens the Trainer, and shows what is on. */
export function TrainerRow({ onPress }) {
  const t = useTranslator();
  const options = useSelector((state) => state.trainer);
  const optionNames = listEnabledOptions(options);
  const summary = formatSummary(t, optionNames);
  const color = optionNames.length > 0 ? colors.actionFill : colors.bodyText;

  return (
    <PressableControl
      label={`${t('trainer.title')}: ${summary}`}
      onPress={onPress}
      style={[surfaceStyles.control, styles.row]}
    >
      <Icon name="barbell" color={color} />
      <AppText variant="value" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t('trainer.title')}
      </AppText>
      <AppText
        variant="secondary"
        color={colors.bodyText}
        align="right"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.summary}
      >
        {summary}
      </AppText>
      <Icon name="chevron-forward" size="sm" color={colors.captionText} />
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1 },
});
