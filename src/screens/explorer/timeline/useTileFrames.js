import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFontScale } from '../../../hooks/useFontScale';
import { useIsCompact } from '../useIsCompact';

/**
 * Keeps the shared value `frames` equal to the frame of each of `tiles`, within the view that takes
 * `containerProps`. `registerTileView(key, view)` is the ref callback of a tile.
 */
export function useTileFrames(frames, tiles, tileWaits) {
  const { language } = useTranslation().i18n;
  const fontScale = useFontScale();
  const isCompact = useIsCompact();
  const [containerWidth, setContainerWidth] = useState(0);
  const containerRef = useRef(null);
  const viewsByKey = useRef(new Map());
  const lastMeasurement = useRef({ sizeKey: null, tiles: [], frames: [] });

  // Everything besides a tile's own fields that sets its size.
  const waits = tileWaits.flatMap((waitPulses, index) => (waitPulses ? [index, waitPulses] : []));
  const sizeKey = [language, fontScale, isCompact, containerWidth, ...waits].join();

  useEffect(() => {
    const previous = lastMeasurement.current;
    // Tiles before the first changed one have not moved. The last is always measured.
    const startIndex = tiles.findIndex(
      (tile, index) =>
        sizeKey !== previous.sizeKey ||
        tile !== previous.tiles[index] ||
        index === tiles.length - 1,
    );
    const measuredFrames = previous.frames.slice(0, startIndex);
    for (const { key } of tiles.slice(startIndex)) {
      viewsByKey.current.get(key).measureLayout(containerRef.current, (x, y, width, height) => {
        measuredFrames.push({ tileKey: key, x, y, width, height });
        if (measuredFrames.length < tiles.length) return;
        lastMeasurement.current = { sizeKey, tiles, frames: measuredFrames };
        frames.value = measuredFrames;
      });
    }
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
