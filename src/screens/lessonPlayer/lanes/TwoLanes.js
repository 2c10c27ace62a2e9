import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IndexedStack } from '../../../components/IndexedStack';
import { colors, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { countElapsedPulses, getLandingProgress } from '../../../lib/lessons/timeline';
import { listIntegers } from '../../../lib/numbers';
import { LaneOverview } from './LaneOverview';
import { ScrollingLanes } from './ScrollingLanes';

const STATUS_HEIGHT = 20;

/** Returns the status text of each cycle of the timeline, followed by that of the landing. */
function listStatusTexts(t, cycleCount, isCadence) {
  if (isCadence) {
    return ['beforeLanding', 'afterLanding', 'landed'].map((key) => t(`lessons.lanes.${key}`));
  }
  const countdownTexts = listIntegers(0, cycleCount).map((cycleIndex) =>
    t('playback.realignment', { count: cycleCount - cycleIndex }),
  );
  return [...countdownTexts, t('lessons.lanes.realigned')];
}

function LaneLabel({ text }) {
  return (
    <AppText variant="label" color={colors.captionText} maxFontSizeMultiplier={1}>
      {text}
    </AppText>
  );
}

function LaneStatus({ text, isLanding }) {
  const color = isLanding ? colors.actionFill : colors.phraseHighlight;
  return (
    <View style={styles.status}>
      <Icon name={isLanding ? 'star' : 'star-outline'} size="sm" color={color} />
      <AppText
        variant="control"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.statusText}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The beat lane and the phrase lane of a lesson's `timeline`, following `playhead` without rendering. */
export const TwoLanes = memo(function TwoLanes({ timeline, playhead, isCadence }) {
  const t = useTranslator();
  const { cycleCount, pulsesPerCycle } = timeline;
  const statusTexts = listStatusTexts(t, cycleCount, isCadence);

  const elapsedPulses = useDerivedValue(() => countElapsedPulses(timeline, playhead.value));
  const landingProgress = useDerivedValue(() => getLandingProgress(timeline, elapsedPulses.value));
  const statusIndex = useDerivedValue(() =>
    landingProgress.value < 1
      ? cycleCount
      : Math.floor(elapsedPulses.value / pulsesPerCycle) % cycleCount,
  );

  return (
    <View
      testID="two-lanes"
      accessible
      role="img"
      aria-label={t('lessons.lanes.label')}
      accessibilityHint={statusTexts[0]}
      style={styles.picture}
    >
      <View style={styles.caption}>
        <LaneLabel text={t('lessons.lanes.beat')} />
        <IndexedStack
          testID="lane-status"
          index={statusIndex}
          height={STATUS_HEIGHT}
          style={styles.statusStack}
        >
          {statusTexts.map((text, index) => (
            <LaneStatus key={index} text={text} isLanding={index === cycleCount} />
          ))}
        </IndexedStack>
      </View>
      <ScrollingLanes
        timeline={timeline}
        playhead={playhead}
        elapsedPulses={elapsedPulses}
        landingProgress={landingProgress}
      />
      <View style={styles.caption}>
        <LaneLabel text={t('lessons.lanes.phrase')} />
        <LaneOverview timeline={timeline} elapsedPulses={elapsedPulses} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { paddingBottom: spacing.sm },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  statusStack: { flex: 1 },
  status: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  statusText: { flexShrink: 1 },
});
