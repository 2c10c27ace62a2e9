import {
  advanceClock,
  getButton,
  readHits,
  readStackText,
  selectOption,
  startPlayback,
  waitForSheetToClose,
} from './app';
import {
  appendTiles,
  closeSheet,
  getTiles,
  importPhraseText,
  launchExplorer,
  openSetup,
  readTileUnits,
  tapRepeatedly,
} from './explorer';
import { expect, test } from './fixtures';

// At the default 60 BPM a beat lasts one second.
async function readAccents(page) {
  const sampleRate = await page.evaluate(() => window.preview.device.getSampleRate());
  const accents = (await readHits(page, 'voice')).filter((hit) => hit.isAccented);
  return accents.map(({ syllable, frameIndex }) => `${syllable} ${frameIndex / sampleRate}`);
}

async function changeTileForm(page, index, form) {
  await getTiles(page).nth(index).tap();
  await selectOption(page, form);
  await closeSheet(page, `Tile ${index + 1}`);
}

test.beforeEach(({ page }) => launchExplorer(page));

test('disables Save and Play while the phrase is empty', async ({ page }) => {
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(getButton(page, 'Play')).toBeDisabled();
});

test('composes a mora by touch that lands on an eduppu', async ({ page }) => {
  await appendTiles(page, [6, 'rest 2', 6, 'rest 2', 6]);
  for (const index of [0, 2, 4]) await changeTileForm(page, index, 'Cadence');
  for (const index of [1, 3]) await changeTileForm(page, index, 'Karvai');
  await openSetup(page);
  await selectOption(page, 'Once');
  await getButton(page, 'Start and landing').tap();
  await tapRepeatedly(page, 'Increase Start beat', 4);
  await tapRepeatedly(page, 'Increase Landing beat', 1);
  await tapRepeatedly(page, 'Increase Landing pulse', 2);
  await closeSheet(page, 'Start and landing');

  await startPlayback(page);
  await advanceClock(page, 10);

  await expect(page.getByText('Lands on the eduppu, beat 2, pulse 3')).toBeVisible();
  expect(await readAccents(page)).toEqual([
    'ta 4',
    'tam 5.5',
    'ta 6',
    'tam 7.5',
    'ta 8',
    'tam 9.5',
  ]);
});

test('changes the nadai by touch, on the beat after the wait that it shows', async ({ page }) => {
  await appendTiles(page, [6, 9, 9]);
  await getTiles(page).nth(1).tap();
  await getButton(page, 'Nadai from here: No change').tap();
  await selectOption(page, 'Tisra, 3 per beat');
  await expect(page.getByText('Waits 2 pulses for the next beat')).toBeVisible();
  await closeSheet(page, 'Tile 2');

  await startPlayback(page);
  await advanceClock(page, 9);

  await expect(page.getByText('Lands on samam, beat 1')).toBeVisible();
  expect((await readAccents(page)).slice(0, 4)).toEqual(['ta 0', 'ta 2', 'ta 5', 'ta 8']);
});

test('writes a tile’s own syllables and gaps on the keypad', async ({ page }) => {
  await appendTiles(page, [3]);
  await getTiles(page).tap();
  await getButton(page, 'Syllables and gaps').tap();

  for (const key of ['di', 'Gap', 'gi', 'na', 'mi', 'Remove', 'tom', 'Done'])
    await getButton(page, key).tap();

  await expect(getTiles(page)).toHaveAccessibleName('5 units: di , gi na tom');
});

test('scrolls the pulses of a long tile to the one that the keypad sets', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await importPhraseText(page, '(32)');
  await getTiles(page).tap();
  await getButton(page, 'Syllables and gaps').tap();

  await tapRepeatedly(page, 'Gap', 24);

  await expect(page.getByRole('radio', { name: 'Pulse 25: Gap' })).toBeInViewport({ ratio: 1 });
});

test('duplicates a lengthened rest', async ({ page }) => {
  await appendTiles(page, ['rest 4', 3]);
  await getTiles(page).first().tap();

  await tapRepeatedly(page, 'Increase Length', 2);
  await getButton(page, 'Duplicate').tap();

  await expect.poll(() => readTileUnits(page)).toEqual([6, 6, 3]);
});

test('lands after Fix moves the start', async ({ page }) => {
  await appendTiles(page, [5, 5, 5]);

  await getButton(page, 'Fix').tap();
  await getButton(page, 'Start on beat 5, pulse 2').tap();

  await expect(page.getByText('Lands on samam, beat 1')).toBeVisible();
});

test('plays a suggested tihai up to samam without adding it', async ({ page }) => {
  await appendTiles(page, [8, 8]);
  await getButton(page, 'Tihai').tap();

  await getButton(page, 'Hear 4+2+4+2+4').tap();
  await page.waitForFunction(() => window.preview.audioEngine.getPlayhead() !== null);
  await advanceClock(page, 9);

  expect(await readAccents(page)).toEqual(['ta 4', 'tam 5', 'ta 5.5', 'tam 6.5', 'ta 7', 'tam 8']);
  expect(await readTileUnits(page)).toEqual([8, 8]);
});

test('appends a suggested tihai in one tap', async ({ page }) => {
  await appendTiles(page, [8, 8]);
  await getButton(page, 'Tihai').tap();

  await getButton(page, 'Add 4+2+4+2+4').tap();
  await waitForSheetToClose(page);

  expect(await readTileUnits(page)).toEqual([8, 8, 4, 2, 4, 2, 4]);
  await expect(page.getByText('Lands on samam, beat 1')).toBeVisible();
});

test('shows the count-in before the phrase', async ({ page }) => {
  await importPhraseText(page, '5\nTala: Sankirna Dhruva\nTempo: 30');
  await openSetup(page);
  await page.getByRole('switch', { name: 'Count-in' }).tap();
  await closeSheet(page, 'Phrase setup');

  await startPlayback(page);

  const content = page.getByTestId('explorer-content');
  await expect.poll(() => readStackText(content, 'current-position')).toContain('Count-in');
});

test('lights the sounding tile and scrolls to it, with the hand in view', async ({ page }) => {
  await importPhraseText(page, '9 x20 | (32) | 9\nNadai: 1');

  await startPlayback(page);
  await advanceClock(page, 180);

  const highlight = page.getByTestId('tile-highlight');
  const tile = page.getByTestId('timeline-tile').nth(20);
  await expect(tile).toBeInViewport();
  await expect(highlight).toHaveCSS('opacity', '1');
  await expect(async () => {
    const tileBox = await tile.boundingBox();
    // The preview measures tiles in whole points.
    for (const [field, value] of Object.entries(await highlight.boundingBox()))
      expect(Math.abs(value - tileBox[field])).toBeLessThanOrEqual(1);
  }).toPass();
  await expect(page.getByTestId('explorer-content').getByTestId('hand')).toBeInViewport();
});
