import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../../components/BottomSheet';
import { surfaceStyles } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { StepperRow } from '../../../components/StepperRow';
import { CycleStrip } from '../../../components/phrase/CycleStrip';
import { LandingNotice } from '../../../components/phrase/LandingNotice';
import { colors, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { getLandingGrid, getStartGrid } from '../../../lib/phrase/phrase';
import { selectDraftRhythm } from '../../../store/explorerSelectors';
import { draftEdited } from '../../../store/explorerSlice';

/** Sets `offsetPulses` as a beat and a pulse of `grid`. `name` is `start` or `landing`. */
function PositionSteppers({
  name,
  offsetPulses,
  grid: { pulsesPerBeat, pulsesPerCycle },
  onChange,
}) {
  const t = useTranslator();
  const beatIndex = Math.floor(offsetPulses / pulsesPerBeat);
  const pulseIndex = offsetPulses % pulsesPerBeat;
  const createRangeProps = (index, count) => ({
    value: index,
    valueText: t('explorer.placement.numberOf', { number: index + 1, max: count }),
    min: 0,
    max: count - 1,
  });
  const offsetText =
    offsetPulses === 0
      ? t('explorer.placement.onSamam')
      : t(`explorer.placement.${name}Offset`, { count: offsetPulses });

  return (
    <View style={[surfaceStyles.control, styles.steppers]}>
      <SectionLabel title={t(`explorer.placement.${name}`)} detail={offsetText} />
      <StepperRow
        title={t('explorer.placement.beat')}
        label={t(`explorer.placement.${name}Beat`)}
        {...createRangeProps(beatIndex, pulsesPerCycle / pulsesPerBeat)}
        onChange={(index) => onChange(index * pulsesPerBeat + pulseIndex)}
      />
      <StepperRow
        title={t('explorer.placement.pulse')}
        label={t(`explorer.placement.${name}Pulse`)}
        {...createRangeProps(pulseIndex, pulsesPerBeat)}
        onChange={(index) => onChange(beatIndex * pulsesPerBeat + index)}
      />
    </View>
  );
}

function PlacementControls() {
  const dispatch = useDispatch();
  const phrase = useSelector(selectDraftRhythm);
  return (
    <>
      <LandingNotice phrase={phrase} />
      <CycleStrip phrase={phrase} />
      <PositionSteppers
        name="start"
        offsetPulses={phrase.startOffsetPulses}
        grid={getStartGrid(phrase)}
        onChange={(startOffsetPulses) => dispatch(draftEdited({ startOffsetPulses }))}
      />
      <PositionSteppers
        name="landing"
        offsetPulses={phrase.eduppuPulses}
        grid={getLandingGrid(phrase)}
        onChange={(eduppuPulses) => dispatch(draftEdited({ eduppuPulses }))}
      />
    </>
  );
}

/** Sets where in the cycle the phrase starts and where it should land. */
export function PlacementSheet({ sheetName, onClose }) {
  const t = useTranslator();
  return (
    <BottomSheet
      title={t('explorer.placement.title')}
      isVisible={sheetName === 'placement'}
      onClose={onClose}
    >
      <PlacementControls />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  steppers: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    gap: 2,
    backgroundColor: colors.screenBackground,
  },
});
