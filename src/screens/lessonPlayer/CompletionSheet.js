import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { LessonProgress } from '../../components/LessonProgress';
import { colors, radii, spacing } from '../../constants/theme';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTranslator } from '../../hooks/useTranslator';
import { joinLabels } from '../../lib/labels';
import { formatLessonTitle } from '../../lib/lessons/lessonLabels';
import { selectResumeLesson } from '../../store/progressSlice';

const ICON_SPRING = { duration: 900, dampingRatio: 0.45 };

function CompletionIcon({ name }) {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.value = withSpring(1, ICON_SPRING);
  }, [scale]);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  return (
    <View style={styles.halo}>
      <Animated.View style={[styles.disc, iconStyle]}>
        <Icon name={name} size="xl" color={colors.actionText} />
      </Animated.View>
    </View>
  );
}

function NextLessonSummary({ lesson }) {
  const t = useTranslator();
  return (
    <View style={styles.nextLesson}>
      <AppText variant="label" color={colors.actionFill}>
        {joinLabels(t('lessons.upNext'), t('lessons.lessonNumber', { lessonId: lesson.id }))}
      </AppText>
      <AppText variant="heading">{formatLessonTitle(t, lesson)}</AppText>
    </View>
  );
}

/** Confirms that `lessonId` is done, and leads to the next unfinished lesson or to the Explorer. */
export function CompletionSheet({ isVisible, lessonId, onMarkNotDone, onClose }) {
  const t = useTranslator();
  const openLesson = useOpenLesson();
  const openScreen = useOpenScreen();
  const nextLesson = useSelector(selectResumeLesson);

  const openNextScreen = () => {
    onClose();
    if (nextLesson) openLesson(nextLesson.id);
    else openScreen('Explorer');
  };
  const title = nextLesson ? t('lessons.lessonDone', { lessonId }) : t('lessons.allDone.title');

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="primary"
            title={t(nextLesson ? 'lessons.nextLesson' : 'lessons.allDone.action')}
            onPress={openNextScreen}
          />
          <Button variant="text" title={t('lessons.markNotDone')} onPress={onMarkNotDone} />
        </>
      }
    >
      <View style={styles.summary}>
        <CompletionIcon name={nextLesson ? 'checkmark' : 'trophy'} />
        <LessonProgress style={styles.progress} />
      </View>
      {nextLesson ? (
        <NextLessonSummary lesson={nextLesson} />
      ) : (
        <AppText color={colors.bodyText}>{t('lessons.allDone.detail')}</AppText>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  progress: { flex: 1 },
  halo: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.successTint },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.successText,
  },
  nextLesson: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
});
