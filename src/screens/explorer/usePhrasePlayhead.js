import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useAudibleCycle } from '../../hooks/useAudibleCycle';
import { usePlayhead } from '../../hooks/usePlayhead';
import { selectDraftSequence } from '../../store/explorerPlayback';

/**
 * Returns the Explorer's `playhead`, its audible `tala` and `cycleIndex`, and two shared values that
 * are null in silence: the `audibleTileKey`, and the `cursorBeats` of the cycle strip.
 */
export function usePhrasePlayhead(isActive) {
  const playhead = usePlayhead('explorer');
  // Null while stopped, so that an edit builds no sequence and restarts no worklet.
  const selectedSequence = useSelector((state) => (isActive ? selectDraftSequence(state) : null));
  const { sequence, cycleIndex } = useAudibleCycle(selectedSequence, playhead);
  const groups = useMemo(
    () =>
      (sequence?.groups ?? []).map(({ tileIndex, start, firstStepIndex }) => ({
        tileKey: sequence.items[tileIndex]?.key ?? null,
        // Added to a step's index, this gives its pulse count from the first samam.
        pulseOffset: start.pulseCount - firstStepIndex,
        pulsesPerBeat: start.pulsesPerBeat,
      })),
    [sequence],
  );

  const audibleTileKey = useDerivedValue(() => groups[playhead.value?.groupIndex]?.tileKey ?? null);
  const cursorBeats = useDerivedValue(() => {
    if (!playhead.value) return null;
    const { beatPosition, groupIndex, stepIndex, pulseInBeat, pulsesPerBeat } = playhead.value;
    const group = groups[groupIndex];
    // Before the start there is no group, and a loop's padding returns to the opening nadai.
    if (group?.pulsesPerBeat !== pulsesPerBeat) return beatPosition;
    return (group.pulseOffset + stepIndex - pulseInBeat) / pulsesPerBeat + (beatPosition % 1);
  });

  return { playhead, tala: sequence?.tala, cycleIndex, audibleTileKey, cursorBeats };
}
