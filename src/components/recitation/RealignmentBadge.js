import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Badge } from '../Badge';

/** "Realigns in N cycles", for a continuous `sequence`. */
export function RealignmentBadge({ sequence }) {
  const { t } = useTranslation();
  const { audioEngine } = useServices();
  const count = useMemo(
    () => audioEngine.countRealignmentCycles(sequence),
    [audioEngine, sequence],
  );
  return <Badge icon="sync" text={t('playback.realignment', { count })} />;
}
