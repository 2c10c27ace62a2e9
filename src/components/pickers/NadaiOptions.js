import { useTranslation } from 'react-i18next';
import { GATI_NADAIS, SPARSE_NADAIS } from '../../constants/music';
import { colors } from '../../constants/theme';
import { formatNadaiName, formatSyllables } from '../../lib/labels';
import { getPhraseSyllables } from '../../lib/syllables';
import { AppText } from '../AppText';
import { SectionLabel } from '../SectionLabel';
import { OptionRow } from './OptionRow';

/** The content of the nadai picker. */
export function NadaiOptions({ nadai: selectedNadai, onChange }) {
  const { t } = useTranslation();
  const renderOption = (nadai) => (
    <OptionRow
      key={nadai}
      title={formatNadaiName(t, nadai)}
      detail={t('music.pulsesPerBeat', { pulseCount: nadai })}
      isSelected={nadai === selectedNadai}
      onPress={() => onChange(nadai)}
    >
      <AppText variant="control" color={colors.phraseHighlight}>
        {formatSyllables(t, getPhraseSyllables(nadai))}
      </AppText>
    </OptionRow>
  );
  return (
    <>
      {GATI_NADAIS.map(renderOption)}
      <SectionLabel title={t('music.sparseNadais')} />
      {SPARSE_NADAIS.map(renderOption)}
    </>
  );
}
