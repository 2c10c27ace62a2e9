import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LONG_PRESS_MS } from '../../../constants/limits';
import { clampNumber } from '../../../lib/numbers';
import { findFrameAt, findNearestFrameIndex } from '../../../lib/phrase/tileFrames';

// Autoscroll starts this far inside the viewport, and speeds up with the distance past that line.
const EDGE_SIZE = 22;
const SCROLL_SPEED_PER_POINT = 16;
const MAX_SCROLL_SPEED = 900;

/**
 * A long press lifts a tile, and releasing it calls `onMove(key, index)`. While `draggedTileKey` is
 * not null, the shared value `drag` is the `{ x, y, sourceIndex, targetIndex }` of the lifted tile.
 */
export function useTileDrag({ frames, scroll, onMove }) {
  const { scrollRef, offset, viewportHeight, isTouched } = scroll;
  const [draggedTileKey, setDraggedTileKey] = useState(null);
  /** The lifted tile's `frame`, and the `{ x, y, absoluteY, viewportY }` of the touch that lifted it. */
  const origin = useSharedValue(null);
  const touch = useSharedValue({ x: 0, viewportY: 0 });
  const drag = useSharedValue(null);

  const clampToViewport = (viewportY) => {
    'worklet';
    return clampNumber(viewportY, EDGE_SIZE, viewportHeight.value - EDGE_SIZE);
  };

  const updateDrag = () => {
    'worklet';
    const { x, viewportY } = touch.value;
    // The tile stops at the viewport's edge, so it is never dropped out of sight.
    const y = clampToViewport(viewportY) + offset.value;
    drag.value = {
      x: Math.max(0, origin.value.frame.x + x - origin.value.x),
      y: origin.value.frame.y + y - origin.value.y,
      sourceIndex: findNearestFrameIndex(frames.value, origin.value),
      targetIndex: findNearestFrameIndex(frames.value, { x, y }),
    };
  };

  const autoscroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const overshoot = touch.value.viewportY - clampToViewport(touch.value.viewportY);
    if (!origin.value || overshoot === 0) return;
    const speed = clampNumber(
      overshoot * SCROLL_SPEED_PER_POINT,
      -MAX_SCROLL_SPEED,
      MAX_SCROLL_SPEED,
    );
    const lastFrame = frames.value[frames.value.length - 1];
    const maxOffset = Math.max(offset.value, lastFrame.y + lastFrame.height - viewportHeight.value);
    const distance = (speed * (timeSincePreviousFrame ?? 0)) / 1000;
    scrollTo(scrollRef, 0, clampNumber(offset.value + distance, 0, maxOffset), false);
    updateDrag();
  }, false);
  useEffect(() => autoscroll.setActive(draggedTileKey !== null), [autoscroll, draggedTileKey]);

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y, absoluteY }) => {
      const frame = findFrameAt(frames.value, { x, y });
      if (!frame) return;
      isTouched.value = true;
      touch.value = { x, viewportY: y - offset.value };
      origin.value = { ...touch.value, frame, y, absoluteY };
      updateDrag();
      scheduleOnRN(setDraggedTileKey, frame.tileKey);
    })
    .onUpdate(({ x, absoluteY }) => {
      if (!origin.value) return;
      touch.value = { x, viewportY: origin.value.viewportY + absoluteY - origin.value.absoluteY };
      updateDrag();
    })
    .onFinalize((event, isCompleted) => {
      if (!origin.value) return;
      if (isCompleted) scheduleOnRN(onMove, origin.value.frame.tileKey, drag.value.targetIndex);
      isTouched.value = false;
      origin.value = null;
      scheduleOnRN(setDraggedTileKey, null);
    });

  return { gesture, drag, draggedTileKey };
}
