import { measureRmsDb } from '../audio/measurements';
import { advanceClock, getButton, openTab, readHits, selectOption, startPlayback } from './app';
import { PHONES } from './browser';
import { expect, test } from './fixtures';
import {
  getGridPulses,
  getTempoSlider,
  launchPractice,
  openField,
  pickOption,
  selectPhraseLength,
} from './practice';

async function waitForHits(page, layer, hitCount) {
  await expect
    .poll(async () => (await readHits(page, layer)).length)
    .toBeGreaterThanOrEqual(hitCount);
  return (await readHits(page, layer)).slice(0, hitCount);
}

test.beforeEach(({ page }) => launchPractice(page));

test.describe('acceptance 2: Adi cycle', () => {
  test('the grid shows 32 pulses', async ({ page }) => {
    await expect(getGridPulses(page)).toHaveCount(32);
  });

  test('the cycle repeats after 32 pulses and 8 s', async ({ page }) => {
    await startPlayback(page);
    await advanceClock(page, 8);

    const hits = await waitForHits(page, 'voice', 33);

    expect(hits[32]).toMatchObject({ frameIndex: 384_000, beatIndex: 0, syllable: 'ta' });
  });

  test('the real output rises at each of 32 pulses', async ({ page }) => {
    const pulseFrames = 12_000;
    await startPlayback(page);

    const { left, frameIndex } = await page.evaluate(() =>
      window.preview.device.recordOutput(8.75),
    );

    const firstPulseOffset = 2 * pulseFrames - (frameIndex % pulseFrames);
    const risesDb = Array.from({ length: 32 }, (_, pulseIndex) => {
      const offset = firstPulseOffset + pulseIndex * pulseFrames;
      // The 20 ms after the pulse, against the 20 ms before its consonant.
      const levelAfterDb = measureRmsDb(left.slice(offset, offset + 960));
      const levelBeforeDb = measureRmsDb(left.slice(offset - 2496, offset - 1536));
      return levelAfterDb - levelBeforeDb;
    });
    expect(Math.min(...risesDb)).toBeGreaterThan(3);
  });

  test('the hand makes clap, three counts, clap, wave, clap, wave', async ({ page }) => {
    await startPlayback(page);

    const gestures = await page.getByTestId('current-gesture').evaluate(async (viewport) => {
      const column = viewport.firstElementChild;
      const namesByBeat = new Map();
      while (namesByBeat.size < 8) {
        await new Promise(requestAnimationFrame);
        const offset = viewport.getBoundingClientRect().top - column.getBoundingClientRect().top;
        const rowIndex = Math.round(offset / viewport.clientHeight);
        const beatIndex = Math.floor(window.preview.audioEngine.getPlayhead().beatPosition);
        if (rowIndex === beatIndex)
          namesByBeat.set(beatIndex, column.children[rowIndex].textContent);
      }
      return Array.from({ length: 8 }, (_, beatIndex) => namesByBeat.get(beatIndex));
    });

    expect(gestures.join(' ')).toBe('clap little ring middle clap wave clap wave');
  });
});

test.describe('acceptance 3: continuous drift', () => {
  test.beforeEach(async ({ page }) => {
    await selectPhraseLength(page, 3);
    await selectOption(page, 'Continuous');
  });

  test('the phrase realigns in 3 cycles', async ({ page }) => {
    await expect(page.getByText('Realigns in 3 cycles')).toBeVisible();
  });

  test('the phrase moves one pulse per beat', async ({ page }) => {
    await startPlayback(page);

    const hits = await waitForHits(page, 'voice', 13);

    const beatHits = hits.filter((hit, index) => index % 4 === 0);
    expect(beatHits.map((hit) => hit.syllableIndex)).toEqual([0, 1, 2, 0]);
  });

  test('the grid redraws the drift in the second cycle', async ({ page }) => {
    await startPlayback(page);

    await advanceClock(page, 7);

    await expect(getGridPulses(page).first()).toHaveText('ṭa');
  });
});

test('acceptance 4: in reset mode every beat starts on ta', async ({ page }) => {
  await selectPhraseLength(page, 3);
  await startPlayback(page);
  await advanceClock(page, 8);

  const hits = await waitForHits(page, 'voice', 32);

  const beatHits = hits.filter((hit) => hit.frameIndex % 48_000 === 0);
  expect(beatHits.map((hit) => hit.syllable)).toEqual(Array(8).fill('ta'));
});

test('acceptance 5: tabla takes over on the pulse after the last voice hit', async ({ page }) => {
  await startPlayback(page);

  await selectOption(page, 'Tabla');

  const [firstTablaHit] = await waitForHits(page, 'tabla', 1);
  const lastVoiceHit = (await readHits(page, 'voice')).at(-1);
  expect(firstTablaHit.frameIndex - lastVoiceHit.frameIndex).toBe(12_000);
});

test('one cycle to realign is singular', async ({ page }) => {
  await selectOption(page, 'Continuous');

  await expect(page.getByText('Realigns in 1 cycle', { exact: true })).toBeVisible();
});

test('the grid shows 144 pulses at nadai 9 in second speed', async ({ page }) => {
  await pickOption(page, 'Nadai', 'Sankirna');
  await selectOption(page, 'Second speed, 18 per beat');

  const tickCount = await page
    .getByTestId('beat-grid')
    .locator('path')
    .evaluateAll(
      (paths) => paths.flatMap((path) => path.getAttribute('d').match(/M/g) ?? []).length,
    );

  expect(tickCount).toBe(144);
});

test('above 10 pulses a second the syllable stops flashing', async ({ page }) => {
  await pickOption(page, 'Nadai', 'Misra');
  await selectOption(page, 'Second speed, 14 per beat');

  await expect(page.getByTestId('current-syllable')).toHaveCount(0);
});

test('the back button closes a sheet', async ({ page }) => {
  await openField(page, 'Tala');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('tempo', () => {
  test('Faster adds 1 BPM', async ({ page }) => {
    await getButton(page, 'Faster').tap();

    await expect(getTempoSlider(page)).toHaveAttribute('aria-valuenow', '61');
  });

  test('a tap at the end of the slider sets 240 BPM', async ({ page }) => {
    const { width } = await getTempoSlider(page).boundingBox();

    await getTempoSlider(page).tap({ position: { x: width - 8, y: 30 } });

    await expect(getTempoSlider(page)).toHaveAttribute('aria-valuenow', '240');
  });

  test('a drag past the start of the slider sets 30 BPM', async ({ page }) => {
    const { x, y, width } = await getTempoSlider(page).boundingBox();

    await page.mouse.move(x + width / 2, y + 22);
    await page.mouse.down();
    await page.mouse.move(x - 10, y + 22, { steps: 10 });
    await page.mouse.up();

    await expect(getTempoSlider(page)).toHaveAttribute('aria-valuenow', '30');
  });

  test('taps 500 ms apart set 120 BPM', async ({ page }) => {
    const { x, y } = await getButton(page, 'Tap tempo').boundingBox();
    const session = await page.context().newCDPSession(page);
    const startSeconds = Date.now() / 1000;

    for (const offsetSeconds of [0, 0.5, 1, 1.5]) {
      const event = {
        x: x + 20,
        y: y + 20,
        button: 'left',
        clickCount: 1,
        timestamp: startSeconds + offsetSeconds,
      };
      await session.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
      await session.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
    }

    await expect(getTempoSlider(page)).toHaveAttribute('aria-valuenow', '120');
  });
});

test.describe('playback states', () => {
  test('an interruption shows Paused', async ({ page }) => {
    await startPlayback(page);

    await page.evaluate(() => window.preview.device.interrupt());

    await expect(page.getByText('Paused')).toBeVisible();
  });

  test('Play stays in position when Paused appears', async ({ page }) => {
    const expected = await getButton(page, 'Play').boundingBox();
    await startPlayback(page);

    await page.evaluate(() => window.preview.device.interrupt());

    expect(await getButton(page, 'Play').boundingBox()).toEqual(expected);
  });

  test('Play after Paused starts on beat 1', async ({ page }) => {
    await startPlayback(page);
    await advanceClock(page, 3);
    await page.evaluate(() => window.preview.device.interrupt());

    await startPlayback(page);

    expect(await waitForHits(page, 'click', 1)).toMatchObject([{ frameIndex: 0, beatIndex: 0 }]);
  });

  test('Retry plays after a failed start', async ({ page }) => {
    await page.evaluate(() => window.preview.device.failNextStart());
    await getButton(page, 'Play').tap();

    await getButton(page, 'Retry').tap();

    expect(await waitForHits(page, 'voice', 1)).toMatchObject([{ syllable: 'ta' }]);
  });

  test('Stop releases the device and the screen lock', async ({ page }) => {
    await startPlayback(page);

    await getButton(page, 'Stop').tap();

    await expect
      .poll(() =>
        page.evaluate(() => [window.preview.device.isOpen(), window.preview.log.isKeptAwake]),
      )
      .toEqual([false, false]);
  });
});

test.describe('the pill on another screen', () => {
  test.beforeEach(async ({ page }) => {
    await startPlayback(page);
    await openTab(page, 'Home');
  });

  test('returns to Practice', async ({ page }) => {
    await getButton(page, 'Now playing: Adi · 60').tap();

    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Practice');
  });

  test('stops playback', async ({ page }) => {
    await getButton(page, 'Stop').tap();

    await expect.poll(() => page.evaluate(() => window.preview.device.isOpen())).toBe(false);
  });
});

test('Practice needs no scrolling at 390 × 844', async ({ page }) => {
  await selectOption(page, 'Continuous');

  const overflow = await page
    .getByTestId('practice-content')
    .evaluate((content) => content.scrollHeight - content.clientHeight);

  expect(overflow).toBe(0);
});

test.describe('at 320 × 568', () => {
  test.use({ phone: PHONES.small });

  test('Play is in view', async ({ page }) => {
    await expect(getButton(page, 'Play')).toBeInViewport({ ratio: 1 });
  });
});
