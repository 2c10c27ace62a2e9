import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { handHeights } from '../constants/theme';

// On a narrower phone the hand shrinks, so that the text beside it keeps its room.
const FULL_SIZE_WINDOW_WIDTH = 390;

/** Returns the height of the hand for the `handSize` setting. */
export function useHandHeight() {
  const handSize = useSelector((state) => state.settings.handSize);
  const { width } = useWindowDimensions();
  return Math.round(handHeights[handSize] * Math.min(1, width / FULL_SIZE_WINDOW_WIDTH));
}
