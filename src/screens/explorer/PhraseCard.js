import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { PressableControl } from '../../components/PressableControl';
import { LabelledHand } from '../../components/hand/LabelledHand';
import { CycleStrip } from '../../components/phrase/CycleStrip';
import { LandingNotice } from '../../components/phrase/LandingNotice';
import { PhraseSummary } from '../../components/phrase/PhraseSummary';
import { MAX_PHRASE_TEXT_SCALE } from '../../components/phrase/TileFace';
import { PositionLabel } from '../../components/recitation/PositionLabel';
import { colors, handHeights, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { usePlayback } from '../../hooks/usePlayback';
import { useTranslator } from '../../hooks/useTranslator';
import { selectDraftRhythm } from '../../store/explorerSelectors';
import { PhraseHeading } from './PhraseHeading';
import { EmptyTimeline } from './timeline/EmptyTimeline';
import { Timeline } from './timeline/Timeline';
import { useIsCompact } from './useIsCompact';
import { usePhrasePlayhead } from './usePhrasePlayhead';

const MIN_CARD_HEIGHT = 220;
// One row of compact tiles and the top of the next, which shows that the timeline scrolls.
const MIN_TIMELINE_HEIGHT = 60;
// The hand shares the card with the timeline, so it has its full size only in a window this tall.
const FULL_HAND_WINDOW_HEIGHT = 1300;

/** The draft: its setup, timeline, strip and landing. Only the timeline flexes, so the palette stays still. */
export const PhraseCard = memo(function PhraseCard({ onOpenSheet, onTilePress }) {
  const t = useTranslator();
  const phrase = useSelector(selectDraftRhythm);
  const handSize = useSelector((state) => state.settings.handSize);
  const { isActive } = usePlayback('explorer');
  const { playhead, tala, cycleIndex, audibleTileKey, cursorBeats } = usePhrasePlayhead(isActive);
  const { height: windowHeight } = useWindowDimensions();
  const isCompact = useIsCompact();
  const textScale = Math.min(useFontScale(), MAX_PHRASE_TEXT_SCALE);
  const handScale = Math.min(1, windowHeight / FULL_HAND_WINDOW_HEIGHT);
  const isEmpty = phrase.items.length === 0;
  const hasBeatLabels = !isCompact || isEmpty || isActive;

  return (
    <Card style={[styles.card, { minHeight: MIN_CARD_HEIGHT * textScale }]}>
      <PhraseHeading onOpenSheet={onOpenSheet} />
      {isEmpty ? (
        <EmptyTimeline />
      ) : (
        <View style={[styles.timeline, { minHeight: MIN_TIMELINE_HEIGHT * textScale }]}>
          <Timeline audibleTileKey={audibleTileKey} onTilePress={onTilePress} />
        </View>
      )}
      <View style={styles.footer}>
        <View style={[styles.progress, isActive && styles.activeProgress]}>
          {isActive && (
            <LabelledHand
              gestures={tala.gestures}
              playhead={playhead}
              height={handHeights[handSize] * handScale}
            />
          )}
          <View style={styles.measures}>
            {isActive && (
              <PositionLabel cycleIndex={cycleIndex} beatCount={tala.beats} playhead={playhead} />
            )}
            <PressableControl
              label={t('explorer.placement.title')}
              onPress={() => onOpenSheet('placement')}
              style={[styles.strip, !hasBeatLabels && styles.unlabelledStrip]}
            >
              <CycleStrip phrase={phrase} cursorBeats={cursorBeats} hasLabels={hasBeatLabels} />
            </PressableControl>
            {!isEmpty && <PhraseSummary phrase={phrase} />}
          </View>
        </View>
        <LandingNotice
          phrase={phrase}
          isWarningOnly={isCompact && isActive}
          onFix={() => onOpenSheet('fix')}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  timeline: {
    flexGrow: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineColor,
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: 10 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  activeProgress: { paddingTop: 6 },
  measures: { flex: 1 },
  strip: { paddingTop: spacing.xs },
  // The touch target keeps its height and extends under the summary.
  unlabelledStrip: { marginBottom: -17 },
});
