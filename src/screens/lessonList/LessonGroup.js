import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { colors, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatLessonGroup } from '../../lib/lessons/lessonLabels';
import { LESSONS } from '../../lib/lessons/lessons';
import { isLessonDone } from '../../lib/lessons/progress';
import { selectProgress } from '../../store/progressSlice';
import { LessonRow } from './LessonRow';

/** The lessons of `group`, under its name and its count of done lessons. `onLayout` takes `(group, event)`. */
export const LessonGroup = memo(function LessonGroup({ group, nextLesson, onLayout }) {
  const t = useTranslator();
  const lessons = LESSONS.filter((lesson) => lesson.group === group);
  const doneLessons = useSelector(
    (state) => lessons.filter((lesson) => isLessonDone(selectProgress(state), lesson.id)),
    shallowEqual,
  );
  return (
    <View onLayout={(event) => onLayout(group, event)} style={styles.group}>
      <SectionLabel
        title={formatLessonGroup(t, group)}
        detail={t('lessons.progress', {
          doneCount: doneLessons.length,
          lessonCount: lessons.length,
        })}
      />
      <Card style={styles.rows}>
        {lessons.map((lesson, index) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            isDone={doneLessons.includes(lesson)}
            isNext={lesson === nextLesson}
            style={index > 0 && styles.dividedRow}
          />
        ))}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  rows: { overflow: 'hidden' },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outlineColor },
});
