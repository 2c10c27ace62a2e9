import { useCallback, useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/**
 * Keeps the shared value `frames` equal to the frame of each of `tiles` within `contentRef`.
 * `registerTileView(key, view)` is a ref callback; `measureFrames` handles a layout event.
 */
export function useTileFrames(tiles) {
  const frames = useSharedValue([]);
  const contentRef = useRef(null);
  const viewsByKey = useRef(new Map());

  const registerTileView = useCallback((key, view) => {
    if (view) viewsByKey.current.set(key, view);
    else viewsByKey.current.delete(key);
  }, []);

  const measureFrames = useCallback(() => {
    const measuredFrames = [];
    for (const { key } of tiles) {
      viewsByKey.current.get(key)?.measureLayout(contentRef.current, (x, y, width, height) => {
        measuredFrames.push({ tileKey: key, x, y, width, height });
        if (measuredFrames.length === tiles.length) frames.value = measuredFrames;
      });
    }
  }, [frames, tiles]);
  useEffect(measureFrames, [measureFrames]);

  return { frames, contentRef, registerTileView, measureFrames };
}
