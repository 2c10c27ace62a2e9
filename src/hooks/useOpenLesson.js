import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { openLesson } from '../store/lessonThunks';
import { useOpenScreen } from './useOpenScreen';

/** Returns a function that opens the lesson with `lessonId` in the Lesson Player. */
export function useOpenLesson() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  return useCallback(
    (lessonId) => {
      dispatch(openLesson(lessonId));
      openScreen('LessonPlayer');
    },
    [dispatch, openScreen],
  );
}
