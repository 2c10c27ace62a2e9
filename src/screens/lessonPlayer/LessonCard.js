import { memo } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { calculateFacts } from '../../lib/lessons/facts';
import { CardPicture } from './pictures/CardPicture';

// A longer phrase may not fit one line in large text.
const MAX_UNBROKEN_SYLLABLES = 4;
const NO_BREAK_SPACE = '\u00A0';

function SpokenText({ children }) {
  const syllables = String(children).split(' ');
  return (
    <AppText weight="bold" color={colors.phraseHighlight}>
      {syllables.join(syllables.length <= MAX_UNBROKEN_SYLLABLES ? NO_BREAK_SPACE : ' ')}
    </AppText>
  );
}

/** The tags of lessonCards.json: syllables to speak, and a term where it is first explained. */
const TEXT_TAGS = {
  say: <SpokenText />,
  term: <AppText weight="bold" />,
};

function GoalPanel({ children }) {
  const t = useTranslator();
  return (
    <View style={styles.goal}>
      <Icon name="flag" size="lg" color={colors.successText} />
      <AppText weight="bold" align="center">
        {children}
      </AppText>
      <AppText variant="secondary" align="center" color={colors.bodyText}>
        {t('lessons.goalHint')}
      </AppText>
    </View>
  );
}

/** The text and picture of one `card` of `lesson`, `width` points wide. */
export const LessonCard = memo(function LessonCard({ lesson, timeline, card, width }) {
  const t = useTranslator();
  const text = (
    <Trans
      t={t}
      i18nKey={`lessonCards.${lesson.id}.${card.kind}`}
      values={calculateFacts(timeline)}
      components={TEXT_TAGS}
    />
  );
  if (card.kind === 'goal') return <GoalPanel>{text}</GoalPanel>;
  return (
    <>
      <AppText color={colors.bodyText}>{text}</AppText>
      {card.picture && (
        <View style={styles.picture}>
          <CardPicture lesson={lesson} picture={card.picture} width={width} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  picture: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.sm },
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
