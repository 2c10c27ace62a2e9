import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { LessonProgress } from '../../components/LessonProgress';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { spacing } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { LESSON_GROUPS } from '../../lib/lessons/lessons';
import { selectResumeLesson } from '../../store/progressSlice';
import { AllDoneCard } from './AllDoneCard';
import { LessonGroup } from './LessonGroup';

export function LessonListScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const nextLesson = useSelector(selectResumeLesson);
  const scrollView = useRef(null);
  const pendingScrollGroup = useRef(nextLesson?.group);

  // The list opens at the group of the next lesson, and after that only the user scrolls it.
  const scrollToPendingGroup = (group, { nativeEvent: { layout } }) => {
    if (group !== pendingScrollGroup.current) return;
    pendingScrollGroup.current = undefined;
    scrollView.current.scrollTo({ y: layout.y, animated: false });
  };

  const header = (
    <StackHeader title={t('lessons.title')}>
      <Button isCompact title={t('lessons.glossary')} onPress={() => openScreen('Glossary')} />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <LessonProgress style={styles.progress} />
      <ScreenScrollView ref={scrollView}>
        {nextLesson === null && <AllDoneCard />}
        {LESSON_GROUPS.map((group) => (
          <LessonGroup
            key={group}
            group={group}
            nextLesson={nextLesson}
            onLayout={(event) => scrollToPendingGroup(group, event)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
