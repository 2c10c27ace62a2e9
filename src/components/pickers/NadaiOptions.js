import { StyleSheet, View } from 'react-native';
import { GATI_NADAIS, SPARSE_NADAIS } from '../../constants/music';
import { colors, radii } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatNadaiTitle } from '../../lib/labels';
import { listIntegers } from '../../lib/numbers';
import { SectionLabel } from '../SectionLabel';
import { OptionRow } from './OptionRow';

/** The content of the nadai picker. */
export function NadaiOptions({ nadai: selectedNadai, onChange }) {
  const t = useTranslator();
  const renderOption = (nadai) => (
    <OptionRow
      key={nadai}
      title={formatNadaiTitle(t, nadai)}
      detail={t('music.pulsesPerBeat', { pulseCount: nadai })}
      isSelected={nadai === selectedNadai}
      onPress={() => onChange(nadai)}
    >
      <View style={styles.pulses}>
        {listIntegers(0, nadai).map((index) => (
          <View key={index} style={[styles.pulse, index === 0 && styles.firstPulse]} />
        ))}
      </View>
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

const styles = StyleSheet.create({
  // Every row is one beat wide, so that the nadais can be compared.
  pulses: { width: 168, flexDirection: 'row', gap: 3 },
  pulse: { flex: 1, height: 8, borderRadius: radii.mark, backgroundColor: colors.inactiveFill },
  firstPulse: { backgroundColor: colors.phraseHighlight },
});
