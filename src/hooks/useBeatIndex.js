import { useDerivedValue } from 'react-native-reanimated';

/** Returns a shared value with the playhead's beat in its cycle, or `stoppedIndex` without a playhead. */
export function useBeatIndex(playhead, stoppedIndex = 0) {
  return useDerivedValue(() =>
    playhead.value ? Math.floor(playhead.value.beatPosition) : stoppedIndex,
  );
}
