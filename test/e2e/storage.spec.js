import { createConfig } from '../createConfig';
import { createPreset, createPresets, encodeRecords } from '../createPreset';
import { getButton } from './app';
import { expect, test } from './fixtures';
import { launchPractice } from './practice';
import { getPresetNames, openPresets, savePreset } from './presets';
import { failStorageCalls, readStoredText, seedStorage, stopFailingStorageCalls } from './storage';
import { disableToastTimeout, getToasts } from './toasts';

async function relaunchToPresets(page) {
  await launchPractice(page);
  await openPresets(page);
}

async function retryWithWorkingStorage(page) {
  await stopFailingStorageCalls(page);
  await getButton(page, 'Retry').tap();
  await getButton(page, 'Retry').waitFor({ state: 'detached' });
}

test('truncated presets are reported, and are in the backup key after a save', async ({ page }) => {
  const truncatedText = encodeRecords(createPresets(50)).slice(0, -1);
  await seedStorage(page, { presets: truncatedText });
  await launchPractice(page);

  await savePreset(page, 'New');

  await expect(page.getByText('Samam could not read all of your presets.')).toBeVisible();
  expect(await readStoredText(page, 'presets.backup.1')).toBe(truncatedText);
});

test('the app starts with its valid presets when every key holds invalid data', async ({
  page,
}) => {
  const invalidPreset = createPreset(2, { config: createConfig({ nadai: 0 }) });
  await seedStorage(page, {
    presets: encodeRecords([createPreset(1), invalidPreset, createPreset(3)]),
    phrases: 'null',
    progress: [1, 2],
    settings: { schemaVersion: 1, values: 'loud' },
    drafts: '{',
  });

  await relaunchToPresets(page);

  await expect(getPresetNames(page)).toHaveText(['Preset 1', 'Preset 3']);
});

test('presets of a newer schemaVersion are reported and not overwritten', async ({ page }) => {
  await seedStorage(page, { presets: '{"schemaVersion":2}' });
  await launchPractice(page);

  await savePreset(page, 'New');

  await expect(page.getByText('A newer Samam saved your presets.')).toBeVisible();
  expect(await readStoredText(page, 'presets')).toBe('{"schemaVersion":2}');
});

test.describe('after a failed read and a save', () => {
  test.beforeEach(async ({ page }) => {
    await seedStorage(page, { presets: encodeRecords(createPresets(2)) });
    await failStorageCalls(page, 'getItem', 'presets');
    await launchPractice(page);
    await savePreset(page, 'New');
  });

  test('a relaunch shows every earlier preset', async ({ page }) => {
    await relaunchToPresets(page);

    await expect(getPresetNames(page)).toHaveText(['Preset 1', 'Preset 2']);
  });

  test('Retry stores the new preset with the earlier ones', async ({ page }) => {
    await retryWithWorkingStorage(page);

    await relaunchToPresets(page);
    await expect(getPresetNames(page)).toHaveText(['New', 'Preset 1', 'Preset 2']);
  });
});

test.describe('after a failed write', () => {
  test.beforeEach(async ({ page }) => {
    await disableToastTimeout(page);
    await failStorageCalls(page, 'setItem', 'presets');
    await launchPractice(page);
    await savePreset(page, 'New');
  });

  test('a toast says so', async ({ page }) => {
    await expect(getToasts(page)).toHaveText(['Could not save to this phone']);
  });

  test('the preset is listed under "Not saved"', async ({ page }) => {
    await openPresets(page);

    await expect(getPresetNames(page)).toHaveText(['New']);
    await expect(page.getByText('Not saved')).toBeVisible();
  });

  test('Retry stores the preset', async ({ page }) => {
    await retryWithWorkingStorage(page);

    await relaunchToPresets(page);
    await expect(getPresetNames(page)).toHaveText(['New']);
  });
});
