import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { PlaybackNotice } from '../../components/transport/PlaybackNotice';
import { colors, MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { FontScaleContext, useFontScale } from '../../hooks/useFontScale';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTranslator } from '../../hooks/useTranslator';
import { copyLessonToPractice } from '../../store/lessonThunks';
import { LessonTransport } from './LessonTransport';

// Larger text would wrap every control, and take the height that the cards need.
const MAX_FONT_SCALE = 1.3;

/** The pinned controls of the Lesson Player. */
export function LessonFooter({ lesson, isDone, onMarkDone, onMarkNotDone }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);

  const openPractice = () => {
    dispatch(copyLessonToPractice());
    openScreen('Practice');
  };

  return (
    <View style={styles.footer}>
      <PlaybackNotice source="lesson" />
      <FontScaleContext value={fontScale}>
        <View>
          <LessonTransport lesson={lesson} />
          <View style={styles.actions}>
            <Button
              title={t('lessons.tryInPractice')}
              onPress={openPractice}
              style={styles.action}
            />
            <Button
              variant="success"
              icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
              title={t(isDone ? 'lessons.done' : 'lessons.markDone')}
              accessibilityHint={isDone ? t('lessons.markNotDone') : undefined}
              onPress={isDone ? onMarkNotDone : onMarkDone}
              style={[styles.action, isDone && styles.doneAction]}
            />
          </View>
        </View>
      </FontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineColor,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
  doneAction: { backgroundColor: colors.successTint },
});
