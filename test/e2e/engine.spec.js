import path from 'node:path';
import { buildSync } from 'esbuild';
import { expect, test } from './fixtures';

// Defines the global `engineModules` in a page that holds the browser engine and no app.
const [engineBundle] = buildSync({
  stdin: {
    contents: `
      export { default as samples } from './data/samples.json';
      export * from './dev/engine/createBrowserAudioEngine';
      export * from './modules/tala-engine/test/audioEngineContract';
      export * from './modules/tala-engine/test/contract/helpers';`,
    resolveDir: path.join(__dirname, '../..'),
  },
  bundle: true,
  globalName: 'engineModules',
  write: false,
}).outputFiles;

test.beforeEach(async ({ page }) => {
  await page.route('/engine', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">Engine' }),
  );
  await page.goto('/engine');
  await page.addScriptTag({ content: engineBundle.text });
  // An AudioContext starts only after a user gesture.
  await page.getByText('Engine').tap();
});

test('the browser engine meets the AudioEngine contract', async ({ page }) => {
  test.slow();
  const names = await page.evaluate(() =>
    window.engineModules.contractTests.map(({ name }) => name),
  );

  for (const [index, name] of names.entries()) {
    await test.step(name, () =>
      page.evaluate(async (testIndex) => {
        const { contractTests, createBrowserAudioEngine } = window.engineModules;
        const host = await createBrowserAudioEngine({ isClockManual: true });
        await contractTests[testIndex].run(host);
        host.device.interrupt();
      }, index),
    );
  }
});

test.describe('the browser engine, offline and in real time,', () => {
  test.beforeEach(async ({ page, context }) => {
    await page.evaluate(async () => {
      Object.assign(window, await window.engineModules.createBrowserAudioEngine());
      await window.audioEngine.loadSamples(window.engineModules.samples);
    });
    await context.setOffline(true);
    await page.evaluate(() => {
      window.audioEngine.setGain('voice', 0);
      window.audioEngine.setReverbOn(false);
      return window.engineModules.loadAndStart(window.audioEngine);
    });
  });

  test('sounds a click within 2 ms of its beat', async ({ page }) => {
    const onsetFrameIndex = await page.evaluate(async () => {
      const { left, frameIndex } = await window.device.recordOutput(2.1);
      const halfBeatIndex = left.findIndex((_, index) => (frameIndex + index) % 48_000 === 24_000);
      const isOnset = (value, index) => index > halfBeatIndex && Math.abs(value) > 0.01;
      return frameIndex + left.findIndex(isOnset);
    });

    const beatFrameIndex = Math.round(onsetFrameIndex / 48_000) * 48_000;
    expect(Math.abs(onsetFrameIndex - beatFrameIndex)).toBeLessThan(96);
  });

  test('moves the playhead only forward', async ({ page }) => {
    const beats = await page.evaluate(async () => {
      const positions = [];
      while (new Set(positions).size < 30) {
        await new Promise(requestAnimationFrame);
        const playhead = window.audioEngine.getPlayhead();
        if (playhead) positions.push(playhead.cycleIndex * 3 + playhead.beatPosition);
      }
      return positions;
    });

    expect(beats).toEqual(beats.toSorted((first, second) => first - second));
  });

  test('fast-forwards the playhead', async ({ page }) => {
    const cycleIndex = await page.evaluate(async () => {
      await window.device.advanceClock(601);
      return window.audioEngine.getPlayhead().cycleIndex;
    });

    expect(cycleIndex).toBeGreaterThanOrEqual(200);
  });

  test('closes the device after a stop', async ({ page }) => {
    await page.evaluate(() => window.audioEngine.stopPlayback());

    await expect.poll(() => page.evaluate(() => window.device.isOpen())).toBe(false);
  });
});
