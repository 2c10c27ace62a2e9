import { LANGUAGES } from '../../src/lib/languages';
import { i18n } from '../../src/locales/i18n';
import { storePhrases, storePresets, storeProgress } from '../screenStates/storedValues';
import { launchApp } from './app';
import { expect, test } from './fixtures';
import { createRandomActions, listReachableControls, performAction } from './randomActions';
import { seedStorage } from './storage';

const ACTIONS = createRandomActions({ actionCount: 2000, seed: Number(process.env.SEED ?? 1) });

// An action can change the language.
const listTranslations = (key) => LANGUAGES.map((language) => i18n.getFixedT(language)(key));
const STOP_LABELS = listTranslations('playback.stop');
const DELETE_LABELS = listTranslations('storage.records.delete');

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

/** Fails unless the engine is silent, or a sheet or the current screen's Stop button is showing. */
function waitUntilStoppable(page) {
  const isStoppable = (stopLabels) =>
    window.preview.audioEngine.getPlaybackStatus() !== 'playing' ||
    [...document.querySelectorAll('[role=dialog], button:not([aria-hidden=true] *)')].some(
      (element) => element.role === 'dialog' || stopLabels.includes(element.ariaLabel),
    );
  return page.waitForFunction(isStoppable, STOP_LABELS, { timeout: 20_000 });
}

async function stopPlayback(page) {
  while ((await page.getByRole('dialog').count()) > 0) await page.keyboard.press('Escape');
  const stopButton = (await waitForControls(page)).find(({ label }) => STOP_LABELS.includes(label));
  if (stopButton) await page.mouse.click(stopButton.x, stopButton.y);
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
      DELETE_LABELS.includes(label) ? 1 : 0,
    );
    recordIds = currentIds;
  }
  await stopPlayback(page);
  await page.waitForFunction(() => !window.preview.device.isOpen());
  await launchApp(page);

  expect(await readRecordIds(page)).toEqual(recordIds);
});
