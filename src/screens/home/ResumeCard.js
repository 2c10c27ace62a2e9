import { memo, useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTranslator } from '../../hooks/useTranslator';
import { formatNadaiTitle, formatTalaName, joinLabels } from '../../lib/labels';
import { formatLessonGroup, formatLessonTitle } from '../../lib/lessons/lessonLabels';
import { formatConfigSummary } from '../../lib/setupLabels';
import { getPhraseSyllables } from '../../lib/syllables';
import { selectPracticeConfig } from '../../store/practiceSlice';
import { selectLastOpenedLesson, selectResumeLesson } from '../../store/progressSlice';
import { SetupCard } from './SetupCard';

const LessonCard = memo(function LessonCard({ lesson, lastOpenedLesson }) {
  const t = useTranslator();
  const openLesson = useOpenLesson();
  const isFirstLesson = lastOpenedLesson === null;
  const lessonId = lesson.id;
  return (
    <SetupCard
      caption={joinLabels(
        t('home.lessonNumber', { lessonId }),
        isFirstLesson ? t('home.startHere') : formatLessonGroup(t, lesson.group),
      )}
      title={formatLessonTitle(t, lesson)}
      detail={isFirstLesson ? t('home.invitation') : formatConfigSummary(t, lesson.config)}
      talaId={lesson.config.talaId}
      syllables={
        isFirstLesson || lesson.cadence ? null : getPhraseSyllables(lesson.config.phraseLength)
      }
      buttonTitle={
        lesson === lastOpenedLesson ? t('home.resume') : t('home.startLesson', { lessonId })
      }
      onPress={() => openLesson(lessonId)}
    />
  );
});

const PracticeCard = memo(function PracticeCard() {
  const t = useTranslator();
  const openScreen = useOpenScreen();
  const { talaId, nadai, phraseLength, tempoBpm } = useSelector(selectPracticeConfig);
  return (
    <SetupCard
      caption={t('home.lastPractice')}
      title={formatTalaName(t, talaId)}
      detail={joinLabels(formatNadaiTitle(t, nadai), t('playback.tempoValue', { tempoBpm }))}
      talaId={talaId}
      syllables={getPhraseSyllables(phraseLength)}
      buttonTitle={t('home.resume')}
      onPress={() => openScreen('Practice')}
    />
  );
});

/** Leads back to Practice if that was used last or every lesson is done, and otherwise to a lesson. */
export function ResumeCard() {
  // Opening another screen changes these values, and must not wait for the covered card.
  const lastScreen = useDeferredValue(useSelector((state) => state.settings.lastScreen));
  const lesson = useDeferredValue(useSelector(selectResumeLesson));
  const lastOpenedLesson = useDeferredValue(useSelector(selectLastOpenedLesson));
  if (lastScreen === 'Practice' || !lesson) return <PracticeCard />;
  return <LessonCard lesson={lesson} lastOpenedLesson={lastOpenedLesson} />;
}
