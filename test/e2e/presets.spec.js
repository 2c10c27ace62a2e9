import { createPresets, encodeRecords } from '../createPreset';
import { getButton, selectOption, waitForSheetToClose } from './app';
import { expect, test } from './fixtures';
import {
  getSwitch,
  getTempoSlider,
  launchPractice,
  pickOption,
  selectPhraseLength,
} from './practice';
import { getNameField, getPresetNames, openPresets, savePreset, submitName } from './presets';
import { seedStorage } from './storage';
import { disableToastTimeout, getToasts } from './toasts';

async function launchPresets(page, presetCount) {
  await seedStorage(page, { presets: encodeRecords(createPresets(presetCount)) });
  await launchPractice(page);
  await openPresets(page);
}

async function selectMenuAction(page, presetName, actionTitle) {
  await getButton(page, `More actions for ${presetName}`).tap();
  const menu = page.getByRole('dialog', { name: presetName, exact: true });
  await getButton(menu, actionTitle).tap();
  await menu.waitFor({ state: 'detached' });
}

async function deletePreset(page, presetName) {
  await selectMenuAction(page, presetName, 'Delete');
  await getButton(page, 'Delete').tap();
  await waitForSheetToClose(page);
}

test('a fresh install shows the empty state', async ({ page }) => {
  await launchPractice(page);

  await openPresets(page);

  await expect(page.getByText('No presets yet — save one from Practice.')).toBeVisible();
});

test('a preset restores every field after a relaunch', async ({ page }) => {
  await launchPractice(page);
  await pickOption(page, 'Tala', 'Misra Chapu');
  await pickOption(page, 'Nadai', 'Misra');
  await selectPhraseLength(page, 7);
  await selectOption(page, 'Continuous');
  await page.getByRole('radio', { name: /^Second speed/ }).tap();
  await selectOption(page, 'Tabla');
  await getSwitch(page, 'Drone').tap();
  await getButton(page, 'Faster').tap();
  await savePreset(page, 'Misra 7');
  // Without the draft, the relaunch starts from the default setup.
  await page.evaluate(() => localStorage.removeItem('drafts'));

  await launchPractice(page);
  await openPresets(page);
  await getButton(page, 'Misra 7').tap();

  for (const name of [/^Tala: Misra Chapu/, /^Nadai: Misra/, 'Phrase: 7 syllables']) {
    await expect(getButton(page, name)).toBeVisible();
  }
  for (const name of ['Continuous', 'Second speed', 'Tabla']) {
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
  await expect(getSwitch(page, 'Drone')).toBeChecked();
  await expect(getTempoSlider(page)).toHaveAttribute('aria-valuenow', '61');
});

test('a row shows the name, summary and date', async ({ page }) => {
  await launchPresets(page, 1);

  await expect(page.getByTestId('record-row')).toContainText(
    /Preset 1.*Adi\s· Chatusra\s· 60\sBPM\s· 4\ssyllables.*1[45] Mar 2025/,
  );
});

test('a list of 1,000 presets mounts only the rows near the viewport', async ({ page }) => {
  await launchPresets(page, 1000);

  await getButton(page, 'Preset 10').scrollIntoViewIfNeeded();
  await getButton(page, 'Preset 16').waitFor({ state: 'attached' });

  expect(await getPresetNames(page).count()).toBeLessThan(35);
});

test('renaming changes the row', async ({ page }) => {
  await launchPresets(page, 2);

  await selectMenuAction(page, 'Preset 2', 'Rename');
  await submitName(page, ' ஆதி தாளம் ');

  await expect(getPresetNames(page)).toHaveText(['Preset 1', 'ஆதி தாளம்']);
});

test.describe('the name sheet', () => {
  test.beforeEach(async ({ page }) => {
    await seedStorage(page, { presets: encodeRecords(createPresets(1)) });
    await launchPractice(page);
    await getButton(page, 'Save preset').tap();
  });

  test('saves the suggested name once when Enter is pressed twice', async ({ page }) => {
    await expect(getNameField(page)).toBeFocused();

    await page.keyboard.press('Enter');
    await page.keyboard.press('Enter');

    await openPresets(page);
    await expect(getPresetNames(page)).toHaveText(['Adi Chatusra 60', 'Preset 1']);
  });

  test('refuses spaces only', async ({ page }) => {
    await submitName(page, '   ');

    await expect(page.getByRole('dialog')).toContainText('Enter a name.');
  });

  test('refuses 41 characters', async ({ page }) => {
    await submitName(page, 'a'.repeat(41));

    await expect(page.getByRole('dialog')).toContainText('Shorten the name to 40 characters.');
  });

  test('saves 39 letters and an emoji whole', async ({ page }) => {
    await submitName(page, `${'a'.repeat(39)}👏🏽`);

    await openPresets(page);
    await expect(getPresetNames(page).first()).toHaveText(`${'a'.repeat(39)}👏🏽`);
  });

  test('announces the name that a duplicate will get', async ({ page }) => {
    await getNameField(page).fill('Preset 1');

    await expect(page.getByRole('dialog')).toContainText('this one will be “Preset 1 (2)”');
  });

  test('keeps typed text when it is dismissed and reopened', async ({ page }) => {
    await getNameField(page).fill('Half a na');
    await getButton(page, 'Close').tap();
    await waitForSheetToClose(page);

    await getButton(page, 'Save preset').tap();

    await expect(getNameField(page)).toHaveValue('Half a na');
  });
});

test('Cancel in the confirmation keeps the preset', async ({ page }) => {
  await launchPresets(page, 1);

  await selectMenuAction(page, 'Preset 1', 'Delete');
  await getButton(page, 'Cancel').tap();
  await waitForSheetToClose(page);

  await expect(getPresetNames(page)).toHaveText(['Preset 1']);
});

test('a deleted preset stays deleted after a relaunch', async ({ page }) => {
  await launchPresets(page, 2);

  await deletePreset(page, 'Preset 1');

  await launchPractice(page);
  await openPresets(page);
  await expect(getPresetNames(page)).toHaveText(['Preset 2']);
});

test('two deletions can both be undone', async ({ page }) => {
  await disableToastTimeout(page);
  await launchPresets(page, 3);
  await deletePreset(page, 'Preset 1');
  await deletePreset(page, 'Preset 2');

  await getButton(page, 'Undo: Deleted “Preset 1”').tap();
  await getButton(page, 'Undo: Deleted “Preset 2”').tap();

  await expect(getPresetNames(page)).toHaveText(['Preset 1', 'Preset 2', 'Preset 3']);
});

test('a toast raised on Presets moves above Play on Practice', async ({ page }) => {
  await disableToastTimeout(page);
  await launchPresets(page, 1);

  await getButton(page, 'Preset 1').tap();

  await expect(async () => {
    const playBox = await getButton(page, 'Play').boundingBox();
    const toastBox = await getToasts(page).boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan(playBox.y);
  }).toPass();
});
