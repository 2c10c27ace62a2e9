import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PressableControl } from '../../../components/PressableControl';
import { MAX_PHRASE_TEXT_SCALE } from '../../../components/phrase/TileFace';
import { MAX_TILE_UNITS } from '../../../constants/limits';
import { colors, radii, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { formatSyllable, joinLabels } from '../../../lib/labels';
import { SYLLABLE_IDS } from '../../../lib/syllables';
import { PulseGrid } from './PulseGrid';

function SyllableKey({ title, ...controlProps }) {
  return (
    <PressableControl label={title} style={styles.syllableKey} {...controlProps}>
      <AppText variant="value" maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}>
        {title}
      </AppText>
    </PressableControl>
  );
}

/**
 * The pulses of a tile above a keypad. A key sets the selected pulse and selects the next; after the
 * last pulse, it appends one.
 */
export function StepEditor({ steps, onChange, onDone }) {
  const t = useTranslator();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const writeStep = (step) => {
    onChange([...steps.slice(0, selectedIndex), step, ...steps.slice(selectedIndex + 1)]);
    setSelectedIndex(selectedIndex + 1);
  };
  const removeStep = () => {
    const removedIndex = Math.min(selectedIndex, steps.length - 1);
    onChange(steps.filter((step, index) => index !== removedIndex));
    setSelectedIndex(removedIndex);
  };
  const isPastLimit = selectedIndex === MAX_TILE_UNITS;

  return (
    <>
      <PulseGrid steps={steps} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <AppText variant="secondary" color={colors.bodyText} style={styles.hint}>
        {joinLabels(
          t('explorer.unitCount', { count: steps.length }),
          t(isPastLimit ? 'explorer.steps.full' : 'explorer.steps.hint'),
        )}
      </AppText>
      <View style={styles.row}>
        {SYLLABLE_IDS.map((syllable) => (
          <SyllableKey
            key={syllable}
            title={formatSyllable(t, syllable)}
            isDisabled={isPastLimit}
            onPress={() => writeStep(syllable)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          title={t('explorer.steps.gap')}
          isDisabled={isPastLimit}
          onPress={() => writeStep(null)}
          style={styles.commandKey}
        />
        <Button
          icon="backspace-outline"
          title={t('explorer.steps.remove')}
          isDisabled={steps.length === 1}
          onPress={removeStep}
          style={styles.commandKey}
        />
        <Button
          variant="primary"
          title={t('common.done')}
          onPress={onDone}
          style={styles.commandKey}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  hint: { paddingVertical: spacing.xs },
  // Four keys per row.
  syllableKey: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  commandKey: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
