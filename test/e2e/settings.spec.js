import { handHeights } from '../../src/constants/theme';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';
import { getButton, launchApp, openTab, readHits, selectOption, startPlayback } from './app';
import { expect, test } from './fixtures';
import { getSwitch, launchPractice } from './practice';
import { seedStorage } from './storage';

// −40 dBFS.
const AUDIBLE_PEAK = 0.01;

async function launchSettings(page) {
  await launchApp(page);
  await openTab(page, 'Settings');
}

function getVolumeSlider(page, layerTitle) {
  return page.getByRole('slider', { name: `${layerTitle} volume` });
}

async function muteLayer(page, layerTitle) {
  const slider = getVolumeSlider(page, layerTitle);
  await slider.tap({ position: { x: 4, y: 22 } });
  await expect(slider).toHaveAttribute('aria-valuetext', 'Muted');
}

async function setHalfVolume(page, layerTitle) {
  await getVolumeSlider(page, layerTitle).tap();
  await expect(getVolumeSlider(page, layerTitle)).toHaveAttribute('aria-valuenow', '50');
}

/** Plays Practice with the drone on, and returns the output's peak over more than one beat. */
async function measurePracticePeak(page) {
  await openTab(page, 'Practice');
  await getSwitch(page, 'Drone').tap();
  // The audition's tail must not be recorded.
  await page.waitForFunction(() => !window.preview.device.isOpen());
  await startPlayback(page);
  return page.evaluate(async () => {
    const { left } = await window.preview.device.recordOutput(1.2);
    return left.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  });
}

test.describe('with the voice at 0 and the drone on at 50', () => {
  test.beforeEach(async ({ page }) => {
    const values = { ...DEFAULT_SETTINGS, droneVol: 0 };
    await seedStorage(page, { settings: { schemaVersion: 1, values } });
    await launchSettings(page);
    await muteLayer(page, 'Voice');
    await setHalfVolume(page, 'Drone');
  });

  test('the click is heard', async ({ page }) => {
    await muteLayer(page, 'Drone');

    expect(await measurePracticePeak(page)).toBeGreaterThan(AUDIBLE_PEAK);
  });

  test('the drone is heard', async ({ page }) => {
    await muteLayer(page, 'Click');

    expect(await measurePracticePeak(page)).toBeGreaterThan(AUDIBLE_PEAK);
  });

  test('nothing else is heard', async ({ page }) => {
    await muteLayer(page, 'Click');
    await muteLayer(page, 'Drone');

    expect(await measurePracticePeak(page)).toBe(0);
  });
});

test('adjusting a volume while nothing plays sounds that layer', async ({ page }) => {
  await launchSettings(page);

  await setHalfVolume(page, 'Tabla');

  await expect.poll(() => readHits(page, 'tabla')).not.toEqual([]);
});

test('the Mixer marks the two layers that Practice is not playing', async ({ page }) => {
  await launchPractice(page);
  await startPlayback(page);

  await openTab(page, 'Settings');

  await expect(page.getByText('Not in use')).toHaveCount(2);
});

test('settings survive a relaunch', async ({ page }) => {
  await launchSettings(page);
  await setHalfVolume(page, 'Click');
  await getSwitch(page, 'Reverb').tap();
  await selectOption(page, 'G# · 5½ kattai');
  await selectOption(page, 'Large');
  await getSwitch(page, 'Vibrate on beat 1').tap();

  await launchSettings(page);

  await expect(getVolumeSlider(page, 'Click')).toHaveAttribute('aria-valuenow', '50');
  await expect(getSwitch(page, 'Reverb')).not.toBeChecked();
  await expect(page.getByRole('radio', { name: 'G#' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Large' })).toBeChecked();
  await expect(getSwitch(page, 'Vibrate on beat 1')).toBeChecked();
});

test('the sample hand takes the chosen size', async ({ page }) => {
  await launchSettings(page);

  await selectOption(page, 'Small');

  await expect(page.getByTestId('hand-sample').getByTestId('hand')).toHaveCSS(
    'height',
    `${handHeights.s}px`,
  );
});

test('the language picker shows each language in its own bundled font', async ({ page }) => {
  await launchSettings(page);

  await getButton(page, 'Language: Device language').tap();

  await expect(page.getByText('English')).toHaveCSS('font-family', /^Inter/);
  await expect(page.getByText('தமிழ்')).toHaveCSS('font-family', /^NotoSansTamil/);
  await expect(page.getByText('हिन्दी')).toHaveCSS('font-family', /^NotoSansDevanagari/);
});

test.describe('About', () => {
  test.beforeEach(async ({ page }) => {
    await launchSettings(page);
    await getButton(page, 'About Samam').tap();
  });

  test('shows the version, the privacy statement and the credits', async ({ page }) => {
    for (const text of [/^Version \d+\.\d+\.\d+$/, 'Nothing is collected', 'KLettres', 'dio_333']) {
      await expect(page.getByText(text)).toBeVisible();
    }
  });

  test("opens the full text of the voice's licence", async ({ page }) => {
    await getButton(page, /GNU GPL/).tap();

    await expect(page.getByRole('dialog')).toContainText('END OF TERMS AND CONDITIONS');
  });
});
