import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { surfaceStyles } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PressableControl } from '../../../components/PressableControl';
import { CycleStrip } from '../../../components/phrase/CycleStrip';
import { colors, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { listLandingFixes } from '../../../lib/phrase/fixes';
import { getLandingGrid, getStartGrid, updatePhrase } from '../../../lib/phrase/phrase';
import { formatCyclePosition } from '../../../lib/phrase/phraseLabels';
import { selectDraftRhythm } from '../../../store/explorerSelectors';
import { draftEdited } from '../../../store/explorerSlice';

function formatFix(t, { type, units }, fixedPhrase) {
  const position =
    type === 'start'
      ? formatCyclePosition(t, fixedPhrase.startOffsetPulses, getStartGrid(fixedPhrase))
      : formatCyclePosition(t, fixedPhrase.eduppuPulses, getLandingGrid(fixedPhrase));
  return t(`explorer.fix.${type}`, { units, position });
}

function FixOptions({ onDone }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  // A snapshot, so that the options do not change while the sheet closes on the fixed phrase.
  const [phrase] = useState(useSelector(selectDraftRhythm));
  const fixes = useMemo(() => listLandingFixes(phrase), [phrase]);

  return fixes.map((fix) => {
    const fixedPhrase = updatePhrase(phrase, fix.changes);
    const title = formatFix(t, fix, fixedPhrase);
    return (
      <PressableControl
        key={fix.type}
        label={title}
        onPress={() => {
          dispatch(draftEdited(fix.changes));
          onDone();
        }}
        style={[surfaceStyles.control, styles.option]}
      >
        <View style={styles.heading}>
          <AppText variant="value" style={styles.title}>
            {title}
          </AppText>
          <Icon name="arrow-forward" color={colors.actionFill} />
        </View>
        <CycleStrip phrase={fixedPhrase} hasLabels={false} />
      </PressableControl>
    );
  });
}

/** Offers each change that makes the phrase land, with a picture of its result. */
export function FixSheet({ sheetName, onOpenSheet, onClose }) {
  const t = useTranslator();
  return (
    <BottomSheet title={t('explorer.fix.title')} isVisible={sheetName === 'fix'} onClose={onClose}>
      <FixOptions onDone={onClose} />
      <Button
        variant="accent"
        title={t('explorer.fix.tihai')}
        onPress={() => onOpenSheet('tihai')}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { gap: spacing.xs, padding: spacing.md, backgroundColor: colors.screenBackground },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
