import { useDispatch, useSelector } from 'react-redux';
import { TransportBar } from '../../components/transport/TransportBar';
import { practiceChanged } from '../../store/practiceSlice';

export function PracticeTransport() {
  const dispatch = useDispatch();
  const tempoBpm = useSelector((state) => state.practice.tempoBpm);
  return (
    <TransportBar
      source="practice"
      tempoBpm={tempoBpm}
      onTempoChange={(value) => dispatch(practiceChanged({ tempoBpm: value }))}
    />
  );
}
