import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PressableControl } from '../../components/PressableControl';
import { colors, radii, spacing } from '../../constants/theme';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useTranslator } from '../../hooks/useTranslator';
import { getLesson } from '../../lib/lessons/lessons';

function ForwardButton({ title, label = title, isDisabled, onPress }) {
  const color = isDisabled ? colors.bodyText : colors.actionFill;
  return (
    <PressableControl
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.forwardButton}
    >
      <AppText
        variant="value"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.forwardTitle}
      >
        {title}
      </AppText>
      <Icon name="arrow-forward" color={color} />
    </PressableControl>
  );
}

/** Back, a dot per card, and Next. The last card of a done lesson leads to the following lesson. */
export function CardNavigation({ lesson, isDone, cardIndex, onCardRequest }) {
  const t = useTranslator();
  const openLesson = useOpenLesson();
  const cardCount = lesson.cards.length;
  const isLastCard = cardIndex === cardCount - 1;
  const nextLesson = getLesson(lesson.id + 1);

  return (
    <View style={styles.row}>
      <IconButton
        isPlain
        icon="arrow-back"
        color={colors.bodyText}
        label={t('lessons.previousCard')}
        isDisabled={cardIndex === 0}
        onPress={() => onCardRequest(cardIndex - 1)}
      />
      <View
        accessible
        role="img"
        aria-label={t('lessons.cardPosition', { cardNumber: cardIndex + 1, cardCount })}
        style={styles.dots}
      >
        {lesson.cards.map((card, index) => (
          <View key={card.kind} style={[styles.dot, index === cardIndex && styles.currentDot]} />
        ))}
      </View>
      {isLastCard && isDone && nextLesson ? (
        <ForwardButton
          title={t('lessons.lessonNumber', { lessonId: nextLesson.id })}
          onPress={() => openLesson(nextLesson.id)}
        />
      ) : (
        <ForwardButton
          title={t('lessons.next')}
          label={t('lessons.nextCard')}
          isDisabled={isLastCard}
          onPress={() => onCardRequest(cardIndex + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' targets are taller than their titles, and overlap the card above.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingLeft: spacing.xs,
  },
  dots: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.md },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.inactiveFill },
  currentDot: { width: 20, backgroundColor: colors.actionFill },
  forwardButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
  },
  forwardTitle: { flexShrink: 1 },
});
