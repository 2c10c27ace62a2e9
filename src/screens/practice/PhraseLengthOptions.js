import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { PhraseLine } from '../../components/recitation/PhraseLine';
import { MAX_PHRASE_LENGTH } from '../../constants/limits';
import { colors, spacing } from '../../constants/theme';
import { useCyclePulses } from '../../hooks/useCyclePulses';
import { useTranslator } from '../../hooks/useTranslator';
import { getCyclePhrase } from '../../lib/cyclePhrase';
import { listIntegers } from '../../lib/numbers';
import { practiceChanged, selectPracticeSequence } from '../../store/practiceSlice';

const PHRASE_LENGTHS = listIntegers(1, MAX_PHRASE_LENGTH + 1);

/** The content of the phrase length picker: the phrase above a grid of lengths. */
export function PhraseLengthOptions({ onDone }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const selectedLength = useSelector((state) => state.practice.phraseLength);
  const sequence = useSelector(selectPracticeSequence);
  const { syllables, audibleCount } = getCyclePhrase(sequence, useCyclePulses(sequence, 0));

  return (
    <>
      <View style={styles.preview}>
        <PhraseLine variant="subtitle" syllables={syllables} audibleCount={audibleCount} />
        {audibleCount < syllables.length && (
          <AppText variant="secondary" color={colors.bodyText} align="center">
            {t('practice.cutOffHint')}
          </AppText>
        )}
      </View>
      <View role="radiogroup" aria-label={t('practice.phraseLength')} style={styles.lengths}>
        {PHRASE_LENGTHS.map((phraseLength) => (
          <Chip
            key={phraseLength}
            title={String(phraseLength)}
            label={t('music.syllableCount', { count: phraseLength })}
            isSelected={phraseLength === selectedLength}
            onPress={() => dispatch(practiceChanged({ phraseLength }))}
            style={styles.length}
          />
        ))}
      </View>
      <Button variant="primary" title={t('common.done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 72, justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  lengths: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.sm },
  length: { flexGrow: 1, flexBasis: '20%' },
});
