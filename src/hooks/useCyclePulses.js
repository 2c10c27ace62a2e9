import { useMemo } from 'react';
import { useServices } from './useServices';

/** Returns the engine's pulses for one cycle of `sequence`. */
export function useCyclePulses(sequence, sequenceCycleIndex) {
  const { audioEngine } = useServices();
  return useMemo(
    () => audioEngine.getCyclePulses(sequence, sequenceCycleIndex),
    [audioEngine, sequence, sequenceCycleIndex],
  );
}
