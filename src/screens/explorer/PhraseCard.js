import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PressableControl } from '../../components/PressableControl';
import { LabelledHand } from '../../components/hand/LabelledHand';
import { CycleStrip } from '../../components/phrase/CycleStrip';
import { LandingNotice } from '../../components/phrase/LandingNotice';
import { PhraseSummary } from '../../components/phrase/PhraseSummary';
import { PositionLabel } from '../../components/recitation/PositionLabel';
import { colors, handHeights, radii, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePlayback } from '../../hooks/usePlayback';
import { selectDraftRhythm } from '../../store/explorerSelectors';
import { PhraseHeading } from './PhraseHeading';
import { Timeline } from './timeline/Timeline';
import { usePhrasePlayhead } from './usePhrasePlayhead';

const MIN_CARD_HEIGHT = 242;
const MIN_TIMELINE_HEIGHT = 56;
// The hand shares the card with the timeline, so it has its full size only in a window this tall.
const FULL_HAND_WINDOW_HEIGHT = 1300;

function EmptyTimeline() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <View style={styles.emptyTimeline}>
      <AppText variant="heading" align="center">
        {t('explorer.timeline.emptyTitle')}
      </AppText>
      <AppText variant="secondary" color={colors.bodyText} align="center">
        {t('explorer.timeline.emptyDetail')}
      </AppText>
      <Button
        isCompact
        variant="text"
        icon="create-outline"
        title={t('explorer.import.title')}
        onPress={() => openScreen('PhraseImport')}
      />
    </View>
  );
}

/** The draft: its setup, timeline, strip and landing. Only the timeline flexes, so the palette stays still. */
export const PhraseCard = memo(function PhraseCard({ onOpenSheet, onTilePress }) {
  const { t } = useTranslation();
  const phrase = useSelector(selectDraftRhythm);
  const handSize = useSelector((state) => state.settings.handSize);
  const { isActive } = usePlayback('explorer');
  const { playhead, tala, cycleIndex, audibleTileKey, cursorBeats } = usePhrasePlayhead(isActive);
  const { height: windowHeight } = useWindowDimensions();
  const fontScale = useFontScale();
  const handScale = Math.min(1, windowHeight / FULL_HAND_WINDOW_HEIGHT);
  const isEmpty = phrase.items.length === 0;

  return (
    <Card style={[styles.card, { minHeight: MIN_CARD_HEIGHT * fontScale }]}>
      <PhraseHeading onOpenSheet={onOpenSheet} />
      {isEmpty ? (
        <EmptyTimeline />
      ) : (
        <View style={styles.timeline}>
          <Timeline phrase={phrase} audibleTileKey={audibleTileKey} onTilePress={onTilePress} />
        </View>
      )}
      <View style={styles.footer}>
        <View style={styles.progress}>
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
              style={styles.strip}
            >
              <CycleStrip phrase={phrase} cursorBeats={cursorBeats} />
            </PressableControl>
            {!isEmpty && <PhraseSummary phrase={phrase} />}
          </View>
        </View>
        <LandingNotice phrase={phrase} onFix={() => onOpenSheet('fix')} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  timeline: {
    flexGrow: 1,
    minHeight: MIN_TIMELINE_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineColor,
  },
  emptyTimeline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inactiveFill,
  },
  footer: { gap: 6, padding: spacing.md, paddingTop: 2 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  measures: { flex: 1 },
  strip: { justifyContent: 'center' },
});
