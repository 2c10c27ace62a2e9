import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../hooks/useTranslator';
import { ListenAndRepeatFields } from './ListenAndRepeatFields';
import { NadaiLadderFields } from './NadaiLadderFields';
import { TempoRampFields } from './TempoRampFields';
import { TimerFields } from './TimerFields';
import { TrainerOption } from './TrainerOption';

export function TrainerSheet({ isVisible, onClose }) {
  const t = useTranslator();
  return (
    <BottomSheet
      title={t('trainer.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button variant="primary" title={t('common.done')} onPress={onClose} />}
    >
      <TrainerOption name="countIn" icon="hourglass-outline" />
      <TrainerOption name="listenAndRepeat" icon="ear-outline">
        <ListenAndRepeatFields />
      </TrainerOption>
      <TrainerOption name="tempoRamp" icon="trending-up">
        <TempoRampFields />
      </TrainerOption>
      <TrainerOption name="nadaiLadder" icon="cellular-outline">
        <NadaiLadderFields />
      </TrainerOption>
      <TrainerOption name="timer" icon="timer-outline">
        <TimerFields />
      </TrainerOption>
    </BottomSheet>
  );
}
