import { useCallback, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenScrollView } from '../../components/Screen';
import { usePlayback } from '../../hooks/usePlayback';
import { CardPager } from './CardPager';
import { LessonDisplay } from './LessonDisplay';
import { useTimeline } from './useTimeline';

/** The cards of `lesson` above its display. A short screen shows the display only while playing. */
export function LessonContent({ lesson, isDone }) {
  const timeline = useTimeline(lesson);
  const isMotionReduced = useReducedMotion();
  const { isActive } = usePlayback('lesson');
  const scrollView = useRef(null);

  const scrollToCurrentPart = useCallback(() => {
    const animated = !isMotionReduced;
    if (isActive) scrollView.current.scrollToEnd({ animated });
    else scrollView.current.scrollTo({ y: 0, animated });
  }, [isActive, isMotionReduced]);
  useEffect(scrollToCurrentPart, [scrollToCurrentPart]);

  const keepDisplayVisible = () => {
    if (isActive) scrollToCurrentPart();
  };
  const showCardStart = () => {
    if (!isActive) scrollToCurrentPart();
  };

  return (
    <ScreenScrollView
      ref={scrollView}
      testID="lesson-content"
      onContentSizeChange={keepDisplayVisible}
    >
      <CardPager lesson={lesson} timeline={timeline} isDone={isDone} onCardChange={showCardStart} />
      <LessonDisplay lesson={lesson} timeline={timeline} />
    </ScreenScrollView>
  );
}
