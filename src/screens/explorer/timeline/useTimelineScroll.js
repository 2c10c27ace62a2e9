import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';

/**
 * Scrolls the timeline to an appended tile, to the top of a new phrase, and to the audible tile
 * unless `isTouched`. Returns `scrollRef` and the shared values `offset`, `viewportHeight` and
 * `isTouched`.
 */
export function useTimelineScroll({ frames, audibleTileKey }) {
  const scrollRef = useAnimatedRef();
  const offset = useScrollOffset(scrollRef);
  const viewportHeight = useSharedValue(0);
  const isTouched = useSharedValue(false);
  const isAnimated = !useReducedMotion();

  useAnimatedReaction(
    () => frames.value.map((frame) => frame.tileKey),
    (keys, previousKeys) => {
      if (!previousKeys?.length) return;
      const isAppended =
        keys.length > previousKeys.length &&
        previousKeys.every((key, index) => key === keys[index]);
      const isReplaced = !keys.some((key) => previousKeys.includes(key));
      const lastRowY = frames.value[keys.length - 1].y;
      // The scroll view has its new content size on the next frame.
      if (isAppended) requestAnimationFrame(() => scrollTo(scrollRef, 0, lastRowY, isAnimated));
      if (isReplaced) scrollTo(scrollRef, 0, 0, false);
    },
  );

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
