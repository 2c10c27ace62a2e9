import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTranslator } from '../../hooks/useTranslator';
import { isLessonDone } from '../../lib/lessons/progress';
import { selectCurrentLesson } from '../../store/lessonSlice';
import { completeLesson, copyLessonToExplorer } from '../../store/lessonThunks';
import { lessonMarked, selectProgress } from '../../store/progressSlice';
import { CompletionSheet } from './CompletionSheet';
import { LessonContent } from './LessonContent';
import { LessonFooter } from './LessonFooter';

function LessonHeader({ lesson }) {
  const t = useTranslator();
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
