import { shallowEqual } from 'react-redux';

/**
 * Resolves to the frame of each of `tiles`. It reuses the frames of `previous`, an earlier
 * `{ tiles, frames }`, and calls the asynchronous `measureTile` only for tiles that can have moved.
 */
export async function measureTileFrames(tiles, previous, measureTile) {
  const changedIndexes = tiles.flatMap((tile, index) =>
    tile === previous.tiles[index] ? [] : [index],
  );
  if (changedIndexes.length === 0) return previous.frames.slice(0, tiles.length);

  const frames = previous.frames.slice(0, changedIndexes[0]);
  const measureUntil = async (endIndex) => {
    const measuredFrames = await Promise.all(tiles.slice(frames.length, endIndex).map(measureTile));
    frames.push(...measuredFrames);
  };

  // If the tile after the last change has not moved, neither has any later tile.
  const nextIndex = Math.max(...changedIndexes) + 1;
  await measureUntil(nextIndex + 1);
  if (shallowEqual(frames[nextIndex], previous.frames[nextIndex])) {
    return [...frames, ...previous.frames.slice(frames.length, tiles.length)];
  }
  await measureUntil(tiles.length);
  return frames;
}
