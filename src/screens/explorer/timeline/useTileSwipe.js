import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findFrameAt } from '../../../lib/phrase/tileFrames';

const ACTIVATION_DISTANCE = 10;
// Short enough for a narrow tile at the left edge of the screen.
export const DELETE_DISTANCE = 36;
const TIMING = { duration: 120 };

/**
 * A left swipe on a tile calls `onDelete(key)`. While `swipedTileKey` is not null, the shared value
 * `swipeOffset` is that tile's horizontal offset.
 */
export function useTileSwipe({ frames, onDelete }) {
  const [swipedTileKey, setSwipedTileKey] = useState(null);
  const originX = useSharedValue(0);
  const touchedFrame = useSharedValue(null);
  const swipeOffset = useSharedValue(0);

  const endSwipe = (key, isDeleted) => {
    if (isDeleted) onDelete(key);
    setSwipedTileKey((currentKey) => (currentKey === key ? null : currentKey));
  };

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin((point) => {
      originX.value = point.x;
      touchedFrame.value = findFrameAt(frames.value, point) ?? null;
    })
    .onStart(() => {
      swipeOffset.value = 0;
      if (touchedFrame.value) scheduleOnRN(setSwipedTileKey, touchedFrame.value.tileKey);
    })
    .onUpdate(({ x }) => {
      swipeOffset.value = Math.min(0, x - originX.value);
    })
    .onEnd(({ x }, isCompleted) => {
      if (!touchedFrame.value) return;
      const { tileKey, width } = touchedFrame.value;
      const isDeleted = isCompleted && originX.value - x >= DELETE_DISTANCE;
      const finalOffset = isDeleted ? Math.min(swipeOffset.value, -width) : 0;
      swipeOffset.value = withTiming(finalOffset, TIMING, () => {
        scheduleOnRN(endSwipe, tileKey, isDeleted);
      });
    });

  return { gesture, swipeOffset, swipedTileKey };
}
