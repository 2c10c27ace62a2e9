import { memo } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useTranslator } from '../../hooks/useTranslator';
import { calculateFacts } from '../../lib/lessons/facts';
import { isLessonDone } from '../../lib/lessons/progress';
import { bindSyllableWords } from '../../lib/lineBreaks';
import { selectProgress } from '../../store/progressSlice';
import { CardPicture } from './pictures/CardPicture';

function SpokenText({ children }) {
  return (
    <AppText weight="bold" color={colors.phraseHighlight}>
      {bindSyllableWords(String(children))}
    </AppText>
  );
}

/** The tags of lessonCards.json: syllables to speak, and a term where it is first explained. */
const TEXT_TAGS = {
  say: <SpokenText />,
  term: <AppText weight="bold" />,
};

function GoalPanel({ lessonId, children }) {
  const t = useTranslator();
  const isDone = useSelector((state) => isLessonDone(selectProgress(state), lessonId));
  return (
    <View style={styles.goal}>
      <Icon name={isDone ? 'checkmark-circle' : 'flag'} size="lg" color={colors.successText} />
      <AppText weight="bold" align="center">
        {children}
      </AppText>
      <AppText variant="secondary" align="center" color={colors.bodyText}>
        {isDone ? t('lessons.lessonDone', { lessonId }) : t('lessons.goalHint')}
      </AppText>
    </View>
  );
}

/** The text and picture of one `card` of `lesson`, `width` points wide. */
export const LessonCard = memo(function LessonCard({ lesson, timeline, card, width }) {
  const t = useTranslator();
  // In large text a card is taller than the screen, and a centred picture can be out of view.
  const justifyContent = useFontScale() > 1 ? 'flex-start' : 'center';
  const text = (
    <Trans
      t={t}
      i18nKey={`lessonCards.${lesson.id}.${card.kind}`}
      values={calculateFacts(timeline)}
      components={TEXT_TAGS}
    />
  );
  if (card.kind === 'goal') return <GoalPanel lessonId={lesson.id}>{text}</GoalPanel>;
  return (
    <>
      <AppText color={colors.bodyText}>{text}</AppText>
      {card.picture && (
        <View style={[styles.picture, { justifyContent }]}>
          <CardPicture lesson={lesson} picture={card.picture} width={width} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  picture: { flexGrow: 1, paddingTop: spacing.sm },
  goal: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.successTint,
  },
});
