import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { colors, radii, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSyllable, formatSyllables } from '../../lib/labels';

// With less room than this, a description moves under its example.
const MIN_DESCRIPTION_WIDTH = 150;

/** Returns the example of each rule, with its syllables in the script of the interface language. */
function formatRuleExamples(t) {
  return {
    separator: `${formatSyllables(t, ['ta', 'ka'])} | ${formatSyllable(t, 'ta')}`,
    jati: '5',
    gap: `${formatSyllable(t, 'tam')} , ;`,
    rest: '(3)',
    nadai: '@4',
    repeat: '5 x3',
  };
}

export const NotationGuide = memo(function NotationGuide() {
  const t = useTranslator();
  const descriptionStyle = { width: MIN_DESCRIPTION_WIDTH * useFontScale() };
  return (
    <>
      <SectionLabel title={t('explorer.import.guide')} />
      <Card style={styles.card}>
        {Object.entries(formatRuleExamples(t)).map(([rule, example]) => (
          <View key={rule} accessible style={styles.rule}>
            <View style={styles.example}>
              <AppText variant="control" color={colors.phraseHighlight} maxFontSizeMultiplier={1.3}>
                {example}
              </AppText>
            </View>
            <AppText variant="secondary" style={[styles.description, descriptionStyle]}>
              {t(`explorer.import.rules.${rule}`)}
            </AppText>
          </View>
        ))}
        <AppText variant="secondary" color={colors.bodyText}>
          {t('explorer.import.spellings')}
        </AppText>
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  rule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  example: {
    minWidth: '29%',
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.mark,
    backgroundColor: colors.screenBackground,
  },
  description: { flexGrow: 1, flexShrink: 1 },
});
