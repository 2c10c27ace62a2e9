import { useDispatch, useSelector } from 'react-redux';
import { trainerOptionChanged } from '../../../store/trainerSlice';

/** Returns `[option, changeOption]` for the Trainer option `name`. */
export function useTrainerOption(name) {
  const dispatch = useDispatch();
  const option = useSelector((state) => state.trainer[name]);
  return [option, (changes) => dispatch(trainerOptionChanged({ name, changes }))];
}
