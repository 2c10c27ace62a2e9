import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { colors, radii, spacing } from '../constants/theme';
import { useTranslator } from '../hooks/useTranslator';
import { LESSONS } from '../lib/lessons/lessons';
import { isLessonDone } from '../lib/lessons/progress';
import { selectDoneLessonCount, selectProgress } from '../store/progressSlice';
import { AppText } from './AppText';

/** The count of done lessons, above a bar with a segment for each lesson. */
export function LessonProgress({ style }) {
  const t = useTranslator();
  const doneFlags = useSelector(
    (state) => LESSONS.map(({ id }) => isLessonDone(selectProgress(state), id)),
    shallowEqual,
  );
  const doneCount = useSelector(selectDoneLessonCount);
  const doneStyle = doneCount === LESSONS.length ? styles.allDoneSegment : styles.doneSegment;
  return (
    <View style={[styles.summary, style]}>
      <AppText variant="value" maxFontSizeMultiplier={1.4}>
        {t('lessons.progressLabel', { doneCount, lessonCount: LESSONS.length })}
      </AppText>
      <View style={styles.bar}>
        {doneFlags.map((isDone, index) => (
          <View key={index} style={[styles.segment, isDone && doneStyle]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.outlineColor },
  doneSegment: { backgroundColor: colors.phraseHighlight },
  allDoneSegment: { backgroundColor: colors.successText },
});
