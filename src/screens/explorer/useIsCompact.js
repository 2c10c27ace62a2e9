import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 720;

/** Returns whether the timeline and the palette need their compact sizes to share the window. */
export function useIsCompact() {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
