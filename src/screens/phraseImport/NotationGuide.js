import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { colors, spacing } from '../../constants/theme';

const RULE_EXAMPLES = {
  separator: 'ta ka | ta',
  jati: '5',
  gap: 'tam , ;',
  rest: '(3)',
  nadai: '@4',
  repeat: '5 x3',
};

export const NotationGuide = memo(function NotationGuide() {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('explorer.import.guide')} />
      <Card style={styles.card}>
        {Object.entries(RULE_EXAMPLES).map(([rule, example]) => (
          <View key={rule} accessible style={styles.rule}>
            <AppText variant="control" color={colors.phraseHighlight} style={styles.example}>
              {example}
            </AppText>
            <AppText variant="secondary" style={styles.description}>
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
  card: { gap: spacing.md, padding: spacing.lg },
  rule: { flexDirection: 'row', gap: spacing.sm },
  example: { flex: 1 },
  description: { flex: 3 },
});
