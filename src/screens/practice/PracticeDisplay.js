import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { BeatGrid } from '../../components/beatGrid/BeatGrid';
import { LabelledHand } from '../../components/hand/LabelledHand';
import { PositionLabel } from '../../components/recitation/PositionLabel';
import { Recitation } from '../../components/recitation/Recitation';
import { TurnIndicator } from '../../components/recitation/TurnIndicator';
import { spacing } from '../../constants/theme';
import { useAudibleCycle } from '../../hooks/useAudibleCycle';
import { useCyclePulses } from '../../hooks/useCyclePulses';
import { useHandHeight } from '../../hooks/useHandHeight';
import { usePlayhead } from '../../hooks/usePlayhead';
import { getCyclePhrase } from '../../lib/cyclePhrase';
import { isRecitationDense } from '../../lib/engineConfig';
import { hasRepeatTurns } from '../../lib/trainer/trainerSequence';
import { selectPracticeTempo } from '../../store/playbackSlice';
import { selectPracticeSequence } from '../../store/practiceSlice';
import { SequenceBadge } from './SequenceBadge';
import { CountInNumber } from './trainer/CountInNumber';
import { RemainingTime } from './trainer/RemainingTime';

/** The hand, the recitation, the timer and the beat grid of the audible cycle. */
export function PracticeDisplay() {
  const playhead = usePlayhead('practice');
  const selectedSequence = useSelector(selectPracticeSequence);
  const timer = useSelector((state) => state.trainer.timer);
  const handHeight = useHandHeight();
  const { sequence, cycleIndex, sequenceCycleIndex } = useAudibleCycle(selectedSequence, playhead);
  // The count-in shows the first cycle's pulses.
  const pulses = useCyclePulses(sequence, Math.max(0, sequenceCycleIndex));
  const isDense = useSelector((state) =>
    isRecitationDense(pulses[0].pulsesPerBeat, selectPracticeTempo(state)),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View>
          <LabelledHand gestures={sequence.gestures} playhead={playhead} height={handHeight} />
          {timer.isOn && <RemainingTime minutes={timer.minutes} playhead={playhead} />}
        </View>
        <View style={styles.recitation}>
          {hasRepeatTurns(sequence) && <TurnIndicator sequence={sequence} playhead={playhead} />}
          <PositionLabel
            cycleIndex={cycleIndex}
            beatCount={sequence.tala.beats}
            playhead={playhead}
          />
          {cycleIndex < 0 ? (
            <CountInNumber beatCount={sequence.tala.beats} playhead={playhead} />
          ) : (
            <Recitation
              {...getCyclePhrase(sequence, pulses)}
              isDense={isDense}
              playhead={playhead}
            />
          )}
          <View style={styles.badge}>
            <SequenceBadge
              sequence={sequence}
              sectionIndex={pulses[0].sectionIndex}
              isCountIn={cycleIndex < 0}
            />
          </View>
        </View>
      </View>
      <BeatGrid tala={sequence.tala} pulses={pulses} playhead={playhead} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm, paddingBottom: 6 },
  summary: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: '3%',
  },
  recitation: { flex: 1, alignItems: 'center' },
  badge: { maxWidth: '100%', paddingTop: 2 },
});
