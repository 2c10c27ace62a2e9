import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { buildTimeline } from '../../lib/lessons/timeline';

export function useTimeline(lesson, configChanges) {
  const { audioEngine } = useServices();
  return useMemo(
    () => buildTimeline(audioEngine, lesson, configChanges),
    [audioEngine, configChanges, lesson],
  );
}
