import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { BeatGrid } from '../../components/beatGrid/BeatGrid';
import { LabelledHand } from '../../components/hand/LabelledHand';
import { CurrentSyllable } from '../../components/recitation/CurrentSyllable';
import { PositionLabel } from '../../components/recitation/PositionLabel';
import { Recitation } from '../../components/recitation/Recitation';
import { TurnIndicator } from '../../components/recitation/TurnIndicator';
import { spacing } from '../../constants/theme';
import { useAudibleCycle } from '../../hooks/useAudibleCycle';
import { useCyclePulses } from '../../hooks/useCyclePulses';
import { useHandHeight } from '../../hooks/useHandHeight';
import { usePlayhead } from '../../hooks/usePlayhead';
import { isRecitationDense } from '../../lib/engineConfig';
import { hasRepeatTurns } from '../../lib/trainer/trainerSequence';
import { selectLessonSequence, selectLessonTempo } from '../../store/lessonSlice';
import { TwoLanes } from './lanes/TwoLanes';

// Relative to Practice, to leave room for the cards.
const HAND_SCALE = 0.73;

function LessonRecitation({ timeline, isCadence, playhead }) {
  const isMotionReduced = useReducedMotion();
  const isDense = useSelector((state) =>
    isRecitationDense(timeline.pulsesPerBeat, selectLessonTempo(state)),
  );
  // A cadence has several groups, and Recitation can follow the playhead through only one.
  if (isCadence) return isMotionReduced ? null : <CurrentSyllable playhead={playhead} />;
  const { syllables } = timeline.blocks[0];
  return <Recitation syllables={syllables} isDense={isDense} playhead={playhead} />;
}

function LessonGrid({ sequence, sequenceCycleIndex, playhead }) {
  const pulses = useCyclePulses(sequence, sequenceCycleIndex);
  return (
    <View style={styles.grid}>
      <BeatGrid tala={sequence.tala} pulses={pulses} playhead={playhead} />
    </View>
  );
}

/** The hand and the recitation of `lesson`, above its beat grid or its two lanes. */
export const LessonDisplay = memo(function LessonDisplay({ lesson, timeline }) {
  const playhead = usePlayhead('lesson');
  const selectedSequence = useSelector(selectLessonSequence);
  const handHeight = useHandHeight() * HAND_SCALE;
  const { sequence, cycleIndex, sequenceCycleIndex } = useAudibleCycle(selectedSequence, playhead);
  const { tala } = sequence;
  const timelineProps = { timeline, playhead, isCadence: Boolean(lesson.cadence) };

  return (
    <Card style={styles.display}>
      <View style={styles.handRow}>
        <LabelledHand gestures={tala.gestures} playhead={playhead} height={handHeight} />
        <View style={styles.readout}>
          {hasRepeatTurns(sequence) ? (
            <TurnIndicator sequence={sequence} playhead={playhead} />
          ) : (
            <PositionLabel cycleIndex={cycleIndex} beatCount={tala.beats} playhead={playhead} />
          )}
          <LessonRecitation {...timelineProps} />
        </View>
      </View>
      {lesson.lanes === 2 ? (
        <TwoLanes {...timelineProps} />
      ) : (
        <LessonGrid
          sequence={sequence}
          sequenceCycleIndex={sequenceCycleIndex}
          playhead={playhead}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  display: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingTop: 6 },
  handRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: '8%',
    paddingBottom: spacing.xs,
  },
  grid: { paddingBottom: spacing.xs },
  readout: { flex: 1 },
});
