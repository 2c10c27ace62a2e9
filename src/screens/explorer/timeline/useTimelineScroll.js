import { useEffect, useRef } from 'react';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';

/**
 * Scrolls the timeline to an appended tile, to the top of a new phrase, and after the audible tile
 * unless `isTouched`. Returns `scrollRef` and the shared values `offset`, `viewportHeight` and `isTouched`.
 */
export function useTimelineScroll({ tiles, frames, audibleTileKey }) {
  const scrollRef = useAnimatedRef();
  const offset = useScrollOffset(scrollRef);
  const viewportHeight = useSharedValue(0);
  const isTouched = useSharedValue(false);
  const previousTilesRef = useRef(tiles);
  const isAnimated = !useReducedMotion();

  useEffect(() => {
    const previousTiles = previousTilesRef.current;
    previousTilesRef.current = tiles;
    const isAppended =
      tiles.length > previousTiles.length &&
      previousTiles.every((tile, index) => tile === tiles[index]);
    const isReplaced = !tiles.some((tile) => previousTiles.includes(tile));
    // The scroll view has its new content size on the next frame.
    const requestId = requestAnimationFrame(() => {
      if (isAppended) scrollRef.current.scrollToEnd({ animated: isAnimated });
      if (isReplaced) scrollRef.current.scrollTo({ y: 0, animated: false });
    });
    return () => cancelAnimationFrame(requestId);
  }, [isAnimated, scrollRef, tiles]);

  useAnimatedReaction(
    () => audibleTileKey.value,
    (tileKey, previousTileKey) => {
      const frame = frames.value.find((candidate) => candidate.tileKey === tileKey);
      if (!frame || tileKey === previousTileKey || isTouched.value) return;
      // Keeps the next row in view too, so that it can be read ahead.
      const readAheadHeight = Math.min(2 * frame.height, viewportHeight.value);
      const isInView =
        frame.y >= offset.value && frame.y + readAheadHeight <= offset.value + viewportHeight.value;
      if (!isInView) scrollTo(scrollRef, 0, frame.y, isAnimated);
    },
  );

  return { scrollRef, offset, viewportHeight, isTouched };
}
