import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 720;

/** Returns whether the phrase card needs its compact layout to leave room for the palette. */
export function useIsCompact() {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
