import { storePhrases, storePresets, storeProgress } from '../screenStates/storedValues';
import { getButton, launchApp } from './app';
import { expect, test } from './fixtures';
import { createRandomActions, listReachableControls, performAction } from './randomActions';
import { seedStorage } from './storage';

const ACTIONS = createRandomActions({ actionCount: 2000, seed: Number(process.env.SEED ?? 1) });

test.use({ contextOptions: { reducedMotion: 'reduce' }, permissions: ['clipboard-write'] });

function readRecordIds(page) {
  return page.evaluate(() =>
    ['presets', 'phrases', 'progress'].flatMap((key) =>
      JSON.parse(localStorage[key]).records.map(
        (record) => `${key}/${record.id ?? record.lessonId}`,
      ),
    ),
  );
}

async function waitForControls(page) {
  let controls;
  await expect
    .poll(async () => (controls = await listReachableControls(page)), { intervals: [20] })
    .not.toHaveLength(0);
  return controls;
}

/** Fails unless the engine is silent or the current screen has a Stop button. */
function waitUntilStoppable(page) {
  const isStoppable = () =>
    window.preview.audioEngine.getPlaybackStatus() !== 'playing' ||
    [...document.querySelectorAll('[aria-label^=Stop]')].some((button) => button.checkVisibility());
  return page.waitForFunction(isStoppable, null, { timeout: 20_000 });
}

async function stopPlayback(page) {
  while ((await page.getByRole('dialog').count()) > 0) await page.keyboard.press('Escape');
  for (const stopButton of await getButton(page, 'Stop').all()) await stopButton.tap();
}

test('2,000 random actions leave no error, stuck sound or lost record', async ({ page }) => {
  test.setTimeout(1_200_000);
  await seedStorage(page, { ...storePresets(), ...storePhrases(), ...storeProgress(3) });
  await launchApp(page);
  let recordIds = await readRecordIds(page);

  for (const action of ACTIONS) {
    const { label } = await performAction(page, action, await waitForControls(page));
    await waitUntilStoppable(page);
    const currentIds = await readRecordIds(page);
    const lostIds = recordIds.filter((id) => !currentIds.includes(id));
    expect(lostIds.length, `${action.type} on "${label}"`).toBeLessThanOrEqual(
      label === 'Delete' ? 1 : 0,
    );
    recordIds = currentIds;
  }
  await stopPlayback(page);
  await page.waitForFunction(() => !window.preview.device.isOpen());
  await launchApp(page);

  expect(await readRecordIds(page)).toEqual(recordIds);
});
