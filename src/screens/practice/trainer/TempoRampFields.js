import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { StepperRow } from '../../../components/StepperRow';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../../constants/limits';
import { colors } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { MAX_INTERVAL_CYCLES, MAX_RAMP_STEP_BPM } from '../../../lib/trainer/trainerOptions';
import { RangeField } from './RangeField';
import { useTrainerOption } from './useTrainerOption';

function RampSummary({ targetBpm }) {
  const t = useTranslator();
  const tempoBpm = useSelector((state) => state.practice.tempoBpm);
  if (targetBpm === tempoBpm) {
    return (
      <Notice
        variant="warning"
        title={t('trainer.tempoRamp.sameTempo', { tempoBpm })}
        detail={t('trainer.tempoRamp.sameTempoDetail')}
      />
    );
  }
  return (
    <AppText variant="control" color={colors.phraseHighlight}>
      {t(targetBpm > tempoBpm ? 'trainer.tempoRamp.up' : 'trainer.tempoRamp.down', {
        tempoBpm,
        targetBpm,
      })}
    </AppText>
  );
}

export function TempoRampFields() {
  const t = useTranslator();
  const [option, changeOption] = useTrainerOption('tempoRamp');
  return (
    <>
      <View>
        <RangeField
          title={t('trainer.tempoRamp.target')}
          value={option.targetBpm}
          valueText={t('playback.tempoValue', { tempoBpm: option.targetBpm })}
          min={MIN_TEMPO_BPM}
          max={MAX_TEMPO_BPM}
          onChange={(targetBpm) => changeOption({ targetBpm })}
        />
        <StepperRow
          title={t('trainer.tempoRamp.step')}
          value={option.stepBpm}
          valueText={t('playback.tempoValue', { tempoBpm: option.stepBpm })}
          min={1}
          max={MAX_RAMP_STEP_BPM}
          onChange={(stepBpm) => changeOption({ stepBpm })}
        />
        <StepperRow
          title={t('trainer.tempoRamp.interval')}
          value={option.intervalCycles}
          valueText={t('music.cycleCount', { count: option.intervalCycles })}
          min={1}
          max={MAX_INTERVAL_CYCLES}
          onChange={(intervalCycles) => changeOption({ intervalCycles })}
        />
      </View>
      <RampSummary targetBpm={option.targetBpm} />
    </>
  );
}
