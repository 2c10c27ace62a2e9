import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableControl } from '../../components/PressableControl';
import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useTranslator } from '../../hooks/useTranslator';
import { joinLabels } from '../../lib/labels';
import { formatLessonTitle } from '../../lib/lessons/lessonLabels';

export const LessonRow = memo(function LessonRow({ lesson, isDone, isNext, style }) {
  const t = useTranslator();
  const openLesson = useOpenLesson();
  const title = formatLessonTitle(t, lesson);
  const duration = t('lessons.duration', { minutes: lesson.durationMinutes });
  const labelParts = [
    t('lessons.lessonNumber', { lessonId: lesson.id }),
    title,
    duration,
    isNext && t('lessons.upNext'),
    isDone && t('lessons.done'),
  ];

  return (
    <PressableControl
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openLesson(lesson.id)}
      style={[styles.row, isNext && styles.nextRow, style]}
    >
      <View style={[styles.number, isNext && styles.nextNumber]}>
        <AppText
          variant="value"
          weight="heavy"
          maxFontSizeMultiplier={1.2}
          color={isNext ? colors.actionText : colors.bodyText}
        >
          {lesson.id}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="value">{title}</AppText>
        <AppText variant="secondary" color={isNext ? colors.actionFill : colors.bodyText}>
          {isNext ? joinLabels(t('lessons.upNext'), duration) : duration}
        </AppText>
      </View>
      {isDone ? (
        <Icon name="checkmark-circle" size="lg" color={colors.successText} />
      ) : (
        <Icon name="chevron-forward" color={colors.captionText} />
      )}
    </PressableControl>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  nextRow: { backgroundColor: applyOpacity(colors.actionFill, 0.1) },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.controlBackground,
  },
  nextNumber: { backgroundColor: colors.actionFill },
  text: { flex: 1 },
});
