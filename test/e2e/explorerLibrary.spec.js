import { getButton, waitForSheetToClose } from './app';
import {
  appendTiles,
  importPhraseText,
  launchExplorer,
  readTileUnits,
  typePhraseText,
} from './explorer';
import { expect, test } from './fixtures';

const getRecordNames = (page) => page.getByTestId('record-name');

async function submitName(page, name) {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill(name);
  await nameField.press('Enter');
  await waitForSheetToClose(page);
}

async function savePhrase(page, tiles, name) {
  await appendTiles(page, tiles);
  await getButton(page, 'Save').tap();
  await submitName(page, name);
}

async function runRecordAction(page, name, action) {
  await getButton(page, `More actions for ${name}`).tap();
  await getButton(page, action).tap();
}

test.use({ permissions: ['clipboard-write'] });
test.beforeEach(({ page }) => launchExplorer(page));

test('shows the empty library on a fresh install', async ({ page }) => {
  await getButton(page, 'Phrase Library').tap();

  await expect(page.getByText('No phrases yet — build one in the Explorer.')).toBeVisible();
});

test('saves 5+5+5 and a rest of 1 as half a cycle, and restores it after a deletion', async ({
  page,
}) => {
  await savePhrase(page, [5, 5, 5, 'rest 1'], 'Three fives');
  await expect(page.getByTestId('phrase-summary')).toHaveText('16 units · half a cycle · 4 beats');
  await getButton(page, 'Phrase Library').tap();

  await runRecordAction(page, 'Three fives', 'Delete');
  await getButton(page.getByRole('dialog', { name: 'Delete “Three fives”?' }), 'Delete').tap();
  await expect(getRecordNames(page)).toHaveCount(0);
  await getButton(page, 'Undo: Deleted “Three fives”').tap();

  await expect(getRecordNames(page)).toHaveText(['Three fives']);
});

test('opens a saved phrase after a relaunch', async ({ page }) => {
  await savePhrase(page, [3, 7], 'Mora');
  await getButton(page, 'Clear').tap();

  await launchExplorer(page);
  await getButton(page, 'Phrase Library').tap();
  await getButton(page, 'Mora').tap();

  await expect.poll(() => readTileUnits(page)).toEqual([3, 7]);
});

test('duplicates and renames a phrase', async ({ page }) => {
  await savePhrase(page, [3], 'Mora');
  await getButton(page, 'Phrase Library').tap();

  await runRecordAction(page, 'Mora', 'Duplicate');
  await runRecordAction(page, 'Mora', 'Rename');
  await submitName(page, 'Korvai');

  await expect(getRecordNames(page)).toHaveText(['Mora (2)', 'Korvai']);
});

test('saves changes over the phrase that is open', async ({ page }) => {
  await savePhrase(page, [3], 'Mora');
  await appendTiles(page, [4]);

  await getButton(page, 'Save').tap();
  await getButton(page, 'Save changes to “Mora”').tap();
  await getButton(page, 'Phrase Library').tap();

  await expect(page.getByTestId('record-row')).toHaveText([/Mora.*7\sunits/]);
});

test('a tap on Clear right after Save does not clear the phrase', async ({ page }) => {
  await appendTiles(page, [3]);
  const clearBounds = await getButton(page, 'Clear').boundingBox();

  await getButton(page, 'Save').evaluate(async (saveButton, { x, y, width, height }) => {
    saveButton.click();
    // React renders a tap in a microtask, and the next tap can be the next task.
    await Promise.resolve();
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  }, clearBounds);

  expect(await readTileUnits(page)).toEqual([3]);
});

test('keeps the saved phrase when changes are saved as a new one', async ({ page }) => {
  await savePhrase(page, [3], 'Mora');
  await appendTiles(page, [4]);

  await getButton(page, 'Save').tap();
  await getButton(page, 'Save as a new phrase').tap();
  await submitName(page, 'Mora');
  await getButton(page, 'Phrase Library').tap();

  await expect(page.getByTestId('record-row')).toHaveText([
    /Mora \(2\).*7\sunits/,
    /Mora.*3\sunits/,
  ]);
});

test('imports shared text as the same phrase', async ({ page }) => {
  await importPhraseText(page, 'Name: Mora\nTala: Rupakam\nNadai: 3\nthakadhimi | tham;');
  await getButton(page, 'More').tap();
  await getButton(page, 'Share as text').tap();
  const [sharedText] = await page.evaluate(() => window.preview.log.sharedTexts);
  await importPhraseText(page, 'Tala: Adi\nNadai: 7\n9');

  await importPhraseText(page, sharedText);

  expect(await readTileUnits(page)).toEqual([4, 3]);
  await expect(getButton(page, 'Phrase setup: Rupakam · Tisra · 1st speed')).toBeVisible();
  await expect(page.getByTestId('explorer-content').getByText('Mora')).toBeVisible();
});

test('names an unknown syllable and leaves the draft as it was', async ({ page }) => {
  await appendTiles(page, [3, 7]);

  await typePhraseText(page, '5\nta ka bloop');
  await getButton(page, 'Import').tap();

  await expect(page.getByText('Line 2, character 7: “bloop”')).toBeVisible();
  expect(await readTileUnits(page)).toEqual([3, 7]);
});

test('keeps typed text after leaving the import screen', async ({ page }) => {
  await typePhraseText(page, 'ta ka di');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Type or paste').tap();

  await expect(page.getByRole('textbox', { name: 'Phrase text' })).toHaveValue('ta ka di');
});
