import { useRef } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, spacing } from '../../constants/theme';
import { useCardWidth } from '../../hooks/useCardWidth';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { useTranslator } from '../../hooks/useTranslator';
import { formatLessonTitle } from '../../lib/lessons/lessonLabels';
import { clampNumber } from '../../lib/numbers';
import { CardNavigation } from './CardNavigation';
import { LessonCard } from './LessonCard';

const KIND_COLORS = { mistake: colors.actionFill, goal: colors.successText };

/** The title of `lesson` and its cards, paged by swipe or button. As tall as its tallest card. */
export function CardPager({ lesson, timeline, isDone, cardIndex, onCardIndexChange }) {
  const t = useTranslator();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef(null);
  const [pageWidth, onLayout] = useCardWidth();
  // The cards that are off screen mount after the visible one.
  const isFullyMounted = useDeferredMount();
  const { cards } = lesson;
  const formatKind = (index) => t(`lessons.cardKinds.${cards[index].kind}`);

  const updateCardIndex = ({ nativeEvent: { contentOffset } }) => {
    const index = clampNumber(Math.round(contentOffset.x / pageWidth), 0, cards.length - 1);
    onCardIndexChange(index);
  };
  const scrollToCard = (index) => {
    scrollView.current.scrollTo({ x: index * pageWidth, animated: !isMotionReduced });
    AccessibilityInfo.announceForAccessibility(formatKind(index));
  };

  return (
    <Card>
      <View style={styles.heading}>
        <AppText
          variant="label"
          color={KIND_COLORS[cards[cardIndex].kind] ?? colors.phraseHighlight}
        >
          {formatKind(cardIndex)}
        </AppText>
        <AppText variant="subtitle" role="heading">
          {formatLessonTitle(t, lesson)}
        </AppText>
      </View>
      <ScrollView
        ref={scrollView}
        testID="lesson-cards"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={onLayout}
        onScroll={updateCardIndex}
      >
        {cards.map((card, index) => (
          <View
            key={card.kind}
            testID="lesson-card"
            aria-hidden={index !== cardIndex}
            style={[styles.page, { width: pageWidth }]}
          >
            {(isFullyMounted || index === cardIndex) && (
              <LessonCard
                lesson={lesson}
                timeline={timeline}
                card={card}
                width={pageWidth - 2 * spacing.lg}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <CardNavigation
        lesson={lesson}
        isDone={isDone}
        cardIndex={cardIndex}
        onCardRequest={scrollToCard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: 2, paddingHorizontal: spacing.lg },
  page: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
