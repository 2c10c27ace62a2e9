import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../hooks/useTranslator';
import { Badge } from '../Badge';

/** "Realigns in N cycles", for a continuous `sequence`. */
export function RealignmentBadge({ sequence }) {
  const t = useTranslator();
  const { audioEngine } = useServices();
  const count = useMemo(
    () => audioEngine.countRealignmentCycles(sequence),
    [audioEngine, sequence],
  );
  return <Badge icon="sync" text={t('playback.realignment', { count })} />;
}
