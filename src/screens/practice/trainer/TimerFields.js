import { useTranslator } from '../../../hooks/useTranslator';
import { MAX_TIMER_MINUTES } from '../../../lib/trainer/trainerOptions';
import { RangeField } from './RangeField';
import { useTrainerOption } from './useTrainerOption';

export function TimerFields() {
  const t = useTranslator();
  const [option, changeOption] = useTrainerOption('timer');
  return (
    <RangeField
      title={t('trainer.timer.length')}
      value={option.minutes}
      valueText={t('trainer.timer.minutes', { minutes: option.minutes })}
      min={1}
      max={MAX_TIMER_MINUTES}
      onChange={(minutes) => changeOption({ minutes })}
    />
  );
}
