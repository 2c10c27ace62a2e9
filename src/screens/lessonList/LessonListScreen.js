import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { LessonProgress } from '../../components/LessonProgress';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { spacing } from '../../constants/theme';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTranslator } from '../../hooks/useTranslator';
import { LESSON_GROUPS } from '../../lib/lessons/lessons';
import { selectResumeLesson } from '../../store/progressSlice';
import { AllDoneCard } from './AllDoneCard';
import { LessonGroup } from './LessonGroup';

const VISIBLE_GROUP_COUNT = 2;

function LessonGroups() {
  // Opening a lesson changes this value, and must not wait for the covered list.
  const nextLesson = useDeferredValue(useSelector(selectResumeLesson));
  const isFullyMounted = useDeferredMount();
  const windowHeight = useWindowDimensions().height;
  const scrollView = useRef(null);
  const topGroupIndex = nextLesson ? LESSON_GROUPS.indexOf(nextLesson.group) : 0;
  const [pendingScrollGroup, setPendingScrollGroup] = useState(
    topGroupIndex > 0 ? nextLesson.group : null,
  );
  const groups = isFullyMounted
    ? LESSON_GROUPS
    : LESSON_GROUPS.slice(0, topGroupIndex + VISIBLE_GROUP_COUNT);

  // The list opens at the group of the next lesson, and after that only the user scrolls it.
  const scrollToPendingGroup = useCallback(
    (group, { nativeEvent: { layout } }) => {
      if (group !== pendingScrollGroup) return;
      scrollView.current.scrollTo({ y: layout.y, animated: false });
      setPendingScrollGroup(null);
    },
    [pendingScrollGroup],
  );

  return (
    <ScreenScrollView ref={scrollView} style={pendingScrollGroup && styles.hidden}>
      {nextLesson === null && <AllDoneCard />}
      {groups.map((group) => (
        <LessonGroup
          key={group}
          group={group}
          nextLesson={nextLesson?.group === group ? nextLesson : null}
          onLayout={scrollToPendingGroup}
        />
      ))}
      {/* Lets the first scroll reach its group before the groups below are mounted. */}
      {groups.length < LESSON_GROUPS.length && <View style={{ height: windowHeight }} />}
    </ScreenScrollView>
  );
}

export function LessonListScreen() {
  const t = useTranslator();
  const openScreen = useOpenScreen();
  const header = (
    <StackHeader title={t('lessons.title')}>
      <Button isCompact title={t('lessons.glossary')} onPress={() => openScreen('Glossary')} />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <LessonProgress style={styles.progress} />
      <LessonGroups />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
