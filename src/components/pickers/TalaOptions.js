import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatTalaName, joinLabels } from '../../lib/labels';
import {
  COMMON_TALAS,
  getTala,
  PLAIN_MISRA_CHAPU,
  SULADI_FAMILIES,
  SULADI_TALAS,
} from '../../lib/talas';
import { Chip } from '../Chip';
import { GestureDots } from '../GestureDots';
import { SectionLabel } from '../SectionLabel';
import { SwitchRow } from '../SwitchRow';
import { OptionRow } from './OptionRow';

const FAMILIES = Object.keys(SULADI_FAMILIES);

function formatStructure(t, { beats, angas }) {
  const beatCountText = t('music.beatCount', { count: beats });
  if (angas.length === 1) return beatCountText;
  return joinLabels(beatCountText, angas.map((anga) => anga.beats).join('+'));
}

/** The content of the tala picker. `onChange` receives `{ talaId, kalai }`; `onDone` follows a final choice. */
export function TalaOptions({ talaId, kalai, onChange, onDone }) {
  const t = useTranslator();
  const [visibleFamily, setVisibleFamily] = useState(getTala({ talaId }).family ?? FAMILIES[0]);

  const renderTala = (tala) => (
    <OptionRow
      key={tala.id}
      title={formatTalaName(t, tala.id)}
      detail={formatStructure(t, tala)}
      isSelected={tala.id === talaId}
      onPress={() => {
        onChange({ talaId: tala.id, kalai });
        onDone();
      }}
    >
      <GestureDots tala={tala} />
    </OptionRow>
  );

  return (
    <>
      {COMMON_TALAS.map(renderTala)}
      <SwitchRow
        title={t('music.twoKalai')}
        detail={t('music.twoKalaiDetail')}
        isOn={kalai === 2}
        onChange={(isOn) => onChange({ talaId, kalai: isOn ? 2 : 1 })}
      />
      <SectionLabel title={t('music.moreTalas')} />
      {renderTala(PLAIN_MISRA_CHAPU)}
      <SectionLabel title={t('music.suladiTalas')} />
      <View role="radiogroup" aria-label={t('music.suladiTalas')} style={styles.families}>
        {FAMILIES.map((family) => (
          <Chip
            key={family}
            title={t(`music.families.${family}`)}
            isSelected={family === visibleFamily}
            onPress={() => setVisibleFamily(family)}
            style={styles.family}
          />
        ))}
      </View>
      {SULADI_TALAS.filter((tala) => tala.family === visibleFamily).map(renderTala)}
    </>
  );
}

const styles = StyleSheet.create({
  families: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // The narrow padding fits four names in a row on a 320-point screen.
  family: { flexGrow: 1, minWidth: '21%', paddingHorizontal: spacing.xs },
});
