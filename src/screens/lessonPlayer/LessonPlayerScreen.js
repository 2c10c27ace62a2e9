import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePlayback } from '../../hooks/usePlayback';
import { isLessonDone } from '../../lib/lessons/progress';
import { selectCurrentLesson } from '../../store/lessonSlice';
import { completeLesson, copyLessonToExplorer } from '../../store/lessonThunks';
import { lessonMarked, selectProgress } from '../../store/progressSlice';
import { CardPager } from './CardPager';
import { CompletionSheet } from './CompletionSheet';
import { LessonDisplay } from './LessonDisplay';
import { LessonFooter } from './LessonFooter';
import { useTimeline } from './useTimeline';

function LessonHeader({ lesson }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const openExplorer = () => {
    dispatch(copyLessonToExplorer());
    openScreen('Explorer');
  };
  return (
    <StackHeader title={t('lessons.lessonNumber', { lessonId: lesson.id })}>
      {lesson.cadence && (
        <Button
          isCompact
          variant="accent"
          title={t('common.tabs.Explorer')}
          label={t('lessons.openInExplorer')}
          onPress={openExplorer}
        />
      )}
    </StackHeader>
  );
}

function LessonContent({ lesson, isDone }) {
  const timeline = useTimeline(lesson);
  const isMotionReduced = useReducedMotion();
  const { isActive } = usePlayback('lesson');
  const scrollView = useRef(null);

  // A short screen cannot show both: Play reveals the display, and Stop returns to the cards.
  useEffect(() => {
    const animated = !isMotionReduced;
    if (isActive) scrollView.current.scrollToEnd({ animated });
    else scrollView.current.scrollTo({ y: 0, animated });
  }, [isActive, isMotionReduced]);

  return (
    <ScreenScrollView ref={scrollView} testID="lesson-content">
      <CardPager lesson={lesson} timeline={timeline} isDone={isDone} />
      <LessonDisplay lesson={lesson} timeline={timeline} />
    </ScreenScrollView>
  );
}

export function LessonPlayerScreen() {
  const dispatch = useDispatch();
  const lesson = useSelector(selectCurrentLesson);
  const isDone = useSelector((state) => isLessonDone(selectProgress(state), lesson.id));
  // `lessonId` outlasts `isVisible`: the sheet is still closing when the next lesson opens.
  const [sheet, setSheet] = useState({ isVisible: false, lessonId: lesson.id });

  const closeSheet = () => setSheet({ ...sheet, isVisible: false });
  const markDone = () => {
    dispatch(completeLesson());
    setSheet({ isVisible: true, lessonId: lesson.id });
  };
  const markNotDone = () => {
    dispatch(lessonMarked({ lessonId: lesson.id, done: false }));
    closeSheet();
  };

  return (
    <Screen
      header={<LessonHeader lesson={lesson} />}
      footer={
        <LessonFooter
          lesson={lesson}
          isDone={isDone}
          onMarkDone={markDone}
          onMarkNotDone={markNotDone}
        />
      }
    >
      <LessonContent key={lesson.id} lesson={lesson} isDone={isDone} />
      <CompletionSheet {...sheet} onMarkNotDone={markNotDone} onClose={closeSheet} />
    </Screen>
  );
}
