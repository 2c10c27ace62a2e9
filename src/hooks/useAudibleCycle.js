import { useCallback, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from './useServices';

/**
 * Returns the audible `{ sequence, cycleIndex, sequenceCycleIndex }`, or the first cycle of
 * `selectedSequence` when nothing is audible. Renders once per cycle or revision.
 */
export function useAudibleCycle(selectedSequence, playhead) {
  const { audioEngine } = useServices();
  const [audibleCycle, setAudibleCycle] = useState(null);

  const updateCycle = useCallback(
    (position) =>
      setAudibleCycle(
        position && {
          sequence: audioEngine.getSequence(position.revision),
          cycleIndex: position.cycleIndex,
          sequenceCycleIndex: position.sequenceCycleIndex,
        },
      ),
    [audioEngine],
  );

  useAnimatedReaction(
    () => playhead.value,
    (current, previous) => {
      const isSameCycle =
        current?.revision === previous?.revision && current?.cycleIndex === previous?.cycleIndex;
      if (!isSameCycle) scheduleOnRN(updateCycle, current);
    },
  );

  return audibleCycle?.sequence
    ? audibleCycle
    : { sequence: selectedSequence, cycleIndex: 0, sequenceCycleIndex: 0 };
}
