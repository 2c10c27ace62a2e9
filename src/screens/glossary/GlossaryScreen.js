import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { colors, spacing } from '../../constants/theme';
import { GLOSSARY_SECTIONS } from '../../lib/lessons/glossary';

export function GlossaryScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('lessons.glossary')} />}>
      <ScreenScrollView>
        {Object.entries(GLOSSARY_SECTIONS).map(([sectionId, termIds]) => (
          <Fragment key={sectionId}>
            <SectionLabel title={t(`glossary.sections.${sectionId}`)} />
            <Card style={styles.terms}>
              {termIds.map((termId) => (
                <View key={termId} accessible>
                  <AppText variant="heading">{t(`glossary.terms.${termId}.name`)}</AppText>
                  <AppText color={colors.bodyText}>
                    {t(`glossary.terms.${termId}.definition`)}
                  </AppText>
                </View>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.lg, padding: spacing.lg },
});
