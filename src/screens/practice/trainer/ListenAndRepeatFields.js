import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { colors, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { TURN_CYCLE_COUNTS } from '../../../lib/trainer/trainerOptions';
import { useTrainerOption } from './useTrainerOption';

export function ListenAndRepeatFields() {
  const t = useTranslator();
  const [option, changeOption] = useTrainerOption('listenAndRepeat');
  return (
    <>
      <AppText aria-hidden variant="secondary" color={colors.bodyText}>
        {t('trainer.listenAndRepeat.turnLength')}
      </AppText>
      <SegmentedControl
        label={t('trainer.listenAndRepeat.turnLength')}
        options={TURN_CYCLE_COUNTS.map((count) => ({
          value: count,
          title: t('music.cycleCount', { count }),
        }))}
        value={option.cycleCount}
        onChange={(cycleCount) => changeOption({ cycleCount })}
      />
      <SwitchRow
        title={t('trainer.listenAndRepeat.muteClick')}
        detail={t('trainer.listenAndRepeat.muteClickDetail')}
        isOn={option.isClickMuted}
        onChange={(isClickMuted) => changeOption({ isClickMuted })}
        style={styles.switchRow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingTop: spacing.xs, paddingBottom: 0 },
});
