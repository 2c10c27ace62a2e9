import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { StepperRow } from '../../../components/StepperRow';
import { NADAIS } from '../../../constants/music';
import { colors, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { formatNadaiName, joinLabels } from '../../../lib/labels';
import { isLadderActive, MAX_INTERVAL_CYCLES } from '../../../lib/trainer/trainerOptions';
import { useTrainerOption } from './useTrainerOption';

export function NadaiLadderFields() {
  const t = useTranslator();
  const [option, changeOption] = useTrainerOption('nadaiLadder');
  const hasRepeatTurns = useSelector((state) => state.trainer.listenAndRepeat.isOn);
  const { nadais } = option;

  const toggleNadai = (nadai) =>
    changeOption({
      nadais: nadais.includes(nadai)
        ? nadais.filter((other) => other !== nadai)
        : [...nadais, nadai],
    });

  return (
    <>
      <AppText variant="secondary" color={colors.bodyText}>
        {t('trainer.nadaiLadder.instruction')}
      </AppText>
      <View style={styles.nadais}>
        {NADAIS.map((nadai) => (
          <Chip
            key={nadai}
            role="checkbox"
            title={String(nadai)}
            label={joinLabels(formatNadaiName(t, nadai), nadai)}
            isSelected={nadais.includes(nadai)}
            onPress={() => toggleNadai(nadai)}
            style={styles.nadai}
          />
        ))}
      </View>
      {isLadderActive(option) ? (
        <AppText variant="control" color={colors.phraseHighlight}>
          {t('trainer.nadaiLadder.order', { nadais: nadais.join(', ') })}
        </AppText>
      ) : (
        <Notice
          variant="warning"
          title={t('trainer.nadaiLadder.tooShort')}
          detail={t('trainer.nadaiLadder.tooShortDetail')}
        />
      )}
      {hasRepeatTurns ? (
        <AppText variant="secondary" color={colors.bodyText}>
          {t('trainer.nadaiLadder.followsTurns')}
        </AppText>
      ) : (
        <StepperRow
          title={t('trainer.nadaiLadder.interval')}
          value={option.intervalCycles}
          valueText={t('music.cycleCount', { count: option.intervalCycles })}
          min={1}
          max={MAX_INTERVAL_CYCLES}
          onChange={(intervalCycles) => changeOption({ intervalCycles })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nadais: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Four columns: seven targets in one row do not fit a 360-point screen.
  nadai: { flexGrow: 1, flexBasis: '20%' },
});
