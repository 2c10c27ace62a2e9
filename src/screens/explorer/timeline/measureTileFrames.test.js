import fc from 'fast-check';
import { measureTileFrames } from './measureTileFrames';

const ROW_WIDTH = 10;
const TILES = [3, 4, 2, 6, 3, 9, 1, 5].map((width, key) => ({ key, width }));

function layOutTiles(tiles) {
  let x = 0;
  let y = 0;
  return tiles.map(({ key, width }) => {
    if (x + width > ROW_WIDTH) [x, y] = [0, y + 1];
    const frame = { tileKey: key, x, y, width, height: 1 };
    x += width;
    return frame;
  });
}

async function measureEdit(previousTiles, tiles) {
  const previous = { tiles: previousTiles, frames: layOutTiles(previousTiles) };
  const measuredKeys = [];
  const frames = await measureTileFrames(tiles, previous, async (tile) => {
    measuredKeys.push(tile.key);
    return layOutTiles(tiles)[tiles.indexOf(tile)];
  });
  return { frames, measuredKeys };
}

test('an append measures only the new tile', async () => {
  const { measuredKeys } = await measureEdit(TILES.slice(0, 7), TILES);
  expect(measuredKeys).toEqual([7]);
});

test('a swap within a row measures the two tiles and the next', async () => {
  const { measuredKeys } = await measureEdit(TILES, [TILES[1], TILES[0], ...TILES.slice(2)]);
  expect(measuredKeys).toEqual([1, 0, 2]);
});

test('the frames after any edit equal those of a full layout', async () => {
  const tileList = fc.oneof(fc.subarray(TILES), fc.shuffledSubarray(TILES));
  await fc.assert(
    fc.asyncProperty(tileList, tileList, async (previousTiles, tiles) => {
      expect((await measureEdit(previousTiles, tiles)).frames).toEqual(layOutTiles(tiles));
    }),
    { seed: 1, numRuns: 500 },
  );
});
