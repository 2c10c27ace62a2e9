import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { NadaiOptions } from '../../components/pickers/NadaiOptions';
import { PickerField } from '../../components/pickers/PickerField';
import { TalaOptions } from '../../components/pickers/TalaOptions';
import { spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatNadaiName, formatTalaName } from '../../lib/labels';
import { getTala } from '../../lib/talas';
import { isLadderActive } from '../../lib/trainer/trainerOptions';
import { practiceChanged } from '../../store/practiceSlice';
import { PhraseLengthOptions } from './PhraseLengthOptions';

/** The tala, nadai and phrase length fields. A field that the nadai ladder controls opens the Trainer. */
export function PracticePickers({ onOpenTrainer }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const talaId = useSelector((state) => state.practice.talaId);
  const kalai = useSelector((state) => state.practice.kalai);
  const nadai = useSelector((state) => state.practice.nadai);
  const phraseLength = useSelector((state) => state.practice.phraseLength);
  const hasLadder = useSelector((state) => isLadderActive(state.trainer.nadaiLadder));
  const hasLadderPhrase = useSelector(
    (state) => hasLadder && state.practice.phraseMode === 'resetPerBeat',
  );
  const [openSheetName, setOpenSheetName] = useState(null);
  const beatCount = getTala({ talaId }).beats;

  const closeSheet = () => setOpenSheetName(null);
  const changeNadai = (value) => {
    dispatch(practiceChanged({ nadai: value }));
    closeSheet();
  };

  return (
    <View style={styles.fields}>
      <PickerField
        title={t('music.tala')}
        value={formatTalaName(t, talaId)}
        count={kalai === 1 ? beatCount : `${beatCount} × ${kalai}`}
        style={styles.talaField}
        onPress={() => setOpenSheetName('tala')}
      />
      <PickerField
        title={t('music.nadai')}
        value={hasLadder ? t('trainer.nadaiLadder.nadaiValue') : formatNadaiName(t, nadai)}
        count={hasLadder ? null : nadai}
        style={styles.field}
        onPress={hasLadder ? onOpenTrainer : () => setOpenSheetName('nadai')}
      />
      <PickerField
        title={t('practice.phrase')}
        value={
          hasLadderPhrase
            ? t('trainer.nadaiLadder.phraseValue')
            : t('music.syllableCount', { count: phraseLength })
        }
        style={styles.field}
        onPress={hasLadderPhrase ? onOpenTrainer : () => setOpenSheetName('phrase')}
      />

      <BottomSheet
        title={t('music.tala')}
        isVisible={openSheetName === 'tala'}
        onClose={closeSheet}
      >
        <TalaOptions
          talaId={talaId}
          kalai={kalai}
          onChange={(changes) => dispatch(practiceChanged(changes))}
          onDone={closeSheet}
        />
      </BottomSheet>
      <BottomSheet
        title={t('music.nadai')}
        isVisible={openSheetName === 'nadai'}
        onClose={closeSheet}
      >
        <NadaiOptions nadai={nadai} onChange={changeNadai} />
      </BottomSheet>
      <BottomSheet
        title={t('practice.phraseLength')}
        isVisible={openSheetName === 'phrase'}
        onClose={closeSheet}
      >
        <PhraseLengthOptions onDone={closeSheet} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Takes the spare width whatever its text, so that choosing a tala moves no field.
  talaField: { flexGrow: 20, flexBasis: '33%' },
  field: { minWidth: '26%' },
});
