import { useCallback, useEffect, useRef, useState } from 'react';
import { useFontScale } from '../../../hooks/useFontScale';
import { useLanguage } from '../../../hooks/useLanguage';
import { useIsCompact } from '../useIsCompact';
import { measureTileFrames } from './measureTileFrames';

const EMPTY_MEASUREMENT = { sizeKey: null, tiles: [], frames: [] };

/**
 * Keeps the shared value `frames` equal to the frame of each of `tiles`, within the view that takes
 * `containerProps`. `registerTileView(key, view)` is the ref callback of a tile.
 */
export function useTileFrames(frames, tiles, tileWaits) {
  const language = useLanguage();
  const fontScale = useFontScale();
  const isCompact = useIsCompact();
  const [containerWidth, setContainerWidth] = useState(0);
  const containerRef = useRef(null);
  const viewsByKey = useRef(new Map());
  const lastMeasurement = useRef(EMPTY_MEASUREMENT);

  // Everything besides a tile's own fields that sets its size.
  const waits = tileWaits.flatMap((waitPulses, index) => (waitPulses ? [index, waitPulses] : []));
  const sizeKey = [language, fontScale, isCompact, containerWidth, ...waits].join();

  useEffect(() => {
    const previous =
      lastMeasurement.current.sizeKey === sizeKey ? lastMeasurement.current : EMPTY_MEASUREMENT;
    let isCurrent = true;
    const measureTile = ({ key }) =>
      new Promise((resolve) => {
        // A later edit may have unmounted the tile; that edit starts its own measurement.
        if (!isCurrent) return;
        viewsByKey.current
          .get(key)
          .measureLayout(containerRef.current, (x, y, width, height) =>
            resolve({ tileKey: key, x, y, width, height }),
          );
      });

    measureTileFrames(tiles, previous, measureTile).then((measuredFrames) => {
      if (!isCurrent) return;
      lastMeasurement.current = { sizeKey, tiles, frames: measuredFrames };
      frames.value = measuredFrames;
    });
    return () => {
      isCurrent = false;
    };
  }, [frames, sizeKey, tiles]);

  const registerTileView = useCallback((key, view) => {
    if (view) viewsByKey.current.set(key, view);
    else viewsByKey.current.delete(key);
  }, []);
  const containerProps = {
    ref: containerRef,
    onLayout: ({ nativeEvent }) => setContainerWidth(nativeEvent.layout.width),
  };
  return { containerProps, registerTileView };
}
