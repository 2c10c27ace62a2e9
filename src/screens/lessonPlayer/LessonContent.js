import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenScrollView } from '../../components/Screen';
import { usePlayback } from '../../hooks/usePlayback';
import { CardPager } from './CardPager';
import { LessonDisplay } from './LessonDisplay';
import { useTimeline } from './useTimeline';

/** The cards of `lesson` above its display. A short screen shows the display only while playing. */
export function LessonContent({ lesson, isDone }) {
  const timeline = useTimeline(lesson);
  const animated = !useReducedMotion();
  const { isActive } = usePlayback('lesson');
  const scrollView = useRef(null);
  const [cardIndex, setCardIndex] = useState(0);

  const keepDisplayVisible = useCallback(() => {
    if (isActive) scrollView.current.scrollToEnd({ animated });
  }, [animated, isActive]);
  useEffect(keepDisplayVisible, [keepDisplayVisible]);

  // While stopped, each card is shown from its first line.
  useEffect(() => {
    if (!isActive) scrollView.current.scrollTo({ y: 0, animated });
  }, [animated, cardIndex, isActive]);

  return (
    <ScreenScrollView
      ref={scrollView}
      testID="lesson-content"
      onContentSizeChange={keepDisplayVisible}
    >
      <CardPager
        lesson={lesson}
        timeline={timeline}
        isDone={isDone}
        cardIndex={cardIndex}
        onCardIndexChange={setCardIndex}
      />
      <LessonDisplay lesson={lesson} timeline={timeline} />
    </ScreenScrollView>
  );
}
