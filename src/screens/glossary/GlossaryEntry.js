import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableControl } from '../../components/PressableControl';
import { colors, spacing } from '../../constants/theme';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useTranslator } from '../../hooks/useTranslator';
import { TERM_LESSON_IDS } from '../../lib/lessons/glossary';

function LessonLink({ termName, lessonId }) {
  const t = useTranslator();
  const openLesson = useOpenLesson();
  const title = t('lessons.lessonNumber', { lessonId });
  return (
    <PressableControl
      label={`${termName}: ${title}`}
      onPress={() => openLesson(lessonId)}
      style={styles.link}
    >
      <AppText variant="control" color={colors.actionFill} maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
    </PressableControl>
  );
}

/** The name and definition of `termId`, with a link to the lesson that teaches it, if any. */
export const GlossaryEntry = memo(function GlossaryEntry({ termId }) {
  const t = useTranslator();
  const termName = t(`glossary.terms.${termId}.name`);
  const lessonId = TERM_LESSON_IDS[termId];
  return (
    <View style={styles.entry}>
      <View style={styles.heading}>
        <AppText variant="heading" style={styles.name}>
          {termName}
        </AppText>
        {lessonId !== undefined && <LessonLink termName={termName} lessonId={lessonId} />}
      </View>
      <AppText variant="value" weight="regular" color={colors.bodyText}>
        {t(`glossary.terms.${termId}.definition`)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { paddingTop: 2, paddingBottom: 14 },
  // The link's target is taller than its title, and overlaps the definition.
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm, zIndex: 1 },
  name: { flex: 1, paddingVertical: 10 },
  link: { justifyContent: 'center', paddingLeft: spacing.md },
});
