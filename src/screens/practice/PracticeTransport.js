import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { TransportBar } from '../../components/transport/TransportBar';
import { usePlayback } from '../../hooks/usePlayback';
import { useTranslator } from '../../hooks/useTranslator';
import { selectPracticeTempo } from '../../store/playbackSlice';
import { practiceChanged } from '../../store/practiceSlice';

export function PracticeTransport() {
  const t = useTranslator();
  const dispatch = useDispatch();
  const { status, stopPlayback } = usePlayback('practice');
  const tempoBpm = useSelector(selectPracticeTempo);
  return (
    <TransportBar
      source="practice"
      tempoBpm={tempoBpm}
      onTempoChange={(value) => dispatch(practiceChanged({ tempoBpm: value }))}
    >
      {status === 'completed' && (
        <Notice
          variant="success"
          title={t('trainer.timer.completeTitle')}
          detail={t('trainer.timer.completeDetail')}
          action={{ title: t('common.done'), onPress: stopPlayback }}
        />
      )}
    </TransportBar>
  );
}
