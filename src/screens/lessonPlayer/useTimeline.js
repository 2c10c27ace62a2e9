import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { buildTimeline } from '../../lib/lessons/timeline';

/** Returns the timeline of `lesson`, with the EngineConfig fields of `configChanges` applied. */
export function useTimeline(lesson, configChanges) {
  const { audioEngine } = useServices();
  return useMemo(
    () => buildTimeline(audioEngine, { ...lesson, config: { ...lesson.config, ...configChanges } }),
    [audioEngine, configChanges, lesson],
  );
}
