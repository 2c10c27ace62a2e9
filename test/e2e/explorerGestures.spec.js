import { getButton } from './app';
import {
  appendTiles,
  getCenter,
  getTiles,
  importPhraseText,
  launchExplorer,
  liftTile,
  readTileUnits,
  startSwipe,
  swipeTile,
} from './explorer';
import { expect, test } from './fixtures';

test.beforeEach(({ page }) => launchExplorer(page));

test('a swipe deletes the middle of 5+5+5 and leaves its neighbours untouched', async ({
  page,
}) => {
  await appendTiles(page, [5, 5, 5]);
  const [firstTile, , lastTile] = await getTiles(page).elementHandles();

  await swipeTile(page, 1);

  await expect(getTiles(page)).toHaveCount(2);
  for (const tile of [firstTile, lastTile]) {
    expect([await tile.isVisible(), await tile.isEnabled()]).toEqual([true, true]);
  }
});

test('Undo restores a swiped tile to its position', async ({ page }) => {
  await appendTiles(page, [3, 4, 5]);
  await swipeTile(page, 1);

  await getButton(page, 'Undo: Deleted tile 2').tap();

  await expect.poll(() => readTileUnits(page)).toEqual([3, 4, 5]);
});

test('a short swipe keeps the tile', async ({ page }) => {
  await appendTiles(page, [3, 4, 5]);
  const finger = await startSwipe(page, 1, { x: -25 });
  await expect(getTiles(page).nth(1)).toBeDisabled();

  await finger.lift();

  await expect(getTiles(page).nth(1)).toBeEnabled();
  expect(await readTileUnits(page)).toEqual([3, 4, 5]);
});

test('a long press and drag reorders the tiles', async ({ page }) => {
  await appendTiles(page, [3, 4, 5]);

  const finger = await liftTile(page, 0);
  await finger.moveTo(await getCenter(getTiles(page).nth(2)));
  await finger.lift();

  await expect.poll(() => readTileUnits(page)).toEqual([4, 5, 3]);
});

test('a drag scrolls tile 64 to the position of tile 1', async ({ page }) => {
  await importPhraseText(page, '5 x63 | 7');
  const timelineBox = await page.getByTestId('timeline').boundingBox();

  const finger = await liftTile(page, 63);
  await finger.moveTo({ x: timelineBox.x + 40, y: timelineBox.y - 30 });
  await expect(getTiles(page).first()).toBeInViewport({ ratio: 1 });
  await finger.lift();

  await expect.poll(() => readTileUnits(page)).toEqual([7, ...Array(63).fill(5)]);
});

test('a vertical swipe scrolls the timeline', async ({ page }) => {
  await importPhraseText(page, '5 x30');

  const finger = await startSwipe(page, 7, { y: -120 });
  await finger.lift();

  await expect(getTiles(page).first()).not.toBeInViewport();
});

test('appending scrolls to the new tile and does not move the palette', async ({ page }) => {
  const paletteCenter = await getCenter(getButton(page, 'Add jati 9'));

  await appendTiles(page, Array(12).fill(9));

  await expect(getTiles(page).nth(11)).toBeInViewport({ ratio: 1 });
  expect(await getCenter(getButton(page, 'Add jati 9'))).toEqual(paletteCenter);
});

test('disables the palette at 64 tiles and says why', async ({ page }) => {
  await importPhraseText(page, '5 x63');

  await appendTiles(page, [3]);

  await expect(getButton(page, 'Add jati 3')).toBeDisabled();
  await expect(page.getByText('The phrase is full: it holds at most 64 tiles.')).toBeInViewport();
});
