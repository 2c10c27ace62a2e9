import { useDispatch, useSelector } from 'react-redux';
import { auditionLayer } from '../../store/auditionSlice';
import { settingsChanged } from '../../store/settingsSlice';

/** Returns `[value, changeValue]` for a Settings `field`. A change auditions `layer`, if given. */
export function useSetting(field, layer) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.settings[field]);
  const changeValue = (newValue) => {
    dispatch(settingsChanged({ [field]: newValue }));
    if (layer) dispatch(auditionLayer(layer));
  };
  return [value, changeValue];
}
