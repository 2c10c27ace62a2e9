import { useTranslation } from 'react-i18next';
import { MAX_TIMER_MINUTES } from '../../../lib/trainer/trainerOptions';
import { RangeField } from './RangeField';
import { useTrainerOption } from './useTrainerOption';

export function TimerFields() {
  const { t } = useTranslation();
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
