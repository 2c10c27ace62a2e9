import { Badge } from '../../components/Badge';
import { RealignmentBadge } from '../../components/recitation/RealignmentBadge';
import { useTranslator } from '../../hooks/useTranslator';
import { formatNadaiName, joinLabels } from '../../lib/labels';
import { findNextNadai } from '../../lib/trainer/trainerSequence';

/** Says what lies ahead: the ladder's next nadai, or when a continuous phrase realigns. */
export function SequenceBadge({ sequence, sectionIndex, isCountIn }) {
  const t = useTranslator();
  const nextNadai = findNextNadai(sequence, sectionIndex);
  if (nextNadai) {
    // The count-in leads into the section that is shown.
    const nadai = isCountIn ? sequence.sections[sectionIndex].nadai : nextNadai;
    const nadaiName = joinLabels(formatNadaiName(t, nadai), nadai);
    return <Badge icon="arrow-forward" text={t('trainer.nadaiLadder.next', { nadaiName })} />;
  }
  return sequence.phraseMode === 'continuous' ? <RealignmentBadge sequence={sequence} /> : null;
}
