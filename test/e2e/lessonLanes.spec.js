import { advanceClock, getButton, readStackText } from './app';
import { expect, test } from './fixtures';
import { openLesson } from './lessons';

// Lessons 10 and 21 both have 4 pulses per beat at 45 BPM.
const PULSE_SECONDS = 1 / 3;

/** Plays a lesson on the manual clock, up to the middle of the pulse at `pulseIndex`. */
async function playToPulse(page, lessonId, pulseIndex) {
  await page.goto('/?manualClock');
  await openLesson(page, lessonId);
  await page.getByTestId('lane-cursor').waitFor();
  await getButton(page, 'Play').tap();
  await page.waitForFunction(() => window.preview.audioEngine.getPlaybackStatus() === 'playing');
  await advanceClock(page, (pulseIndex + 0.5) * PULSE_SECONDS);
}

/** Returns the beat, and the step of the highlighted phrase, that the cursor is drawn over. */
function readLanePosition(page) {
  return page.getByTestId('two-lanes').evaluate((lanes) => {
    const findAll = (testId) => [...lanes.querySelectorAll(`[data-testid="${testId}"]`)];
    const cursorX = findAll('lane-cursor')[0].getBoundingClientRect().x;
    const isUnderCursor = (element) => {
      const { left, right } = element.getBoundingClientRect();
      return left <= cursorX && cursorX < right && getComputedStyle(element).opacity === '1';
    };
    const phrase = findAll('phrase-highlight').find(isUnderCursor);
    if (!phrase) return null;
    const { left, width } = phrase.getBoundingClientRect();
    const syllables = phrase.innerText.split('\n');
    return {
      beatIndex: parseInt(findAll('lane-beat').find(isUnderCursor).textContent) - 1,
      syllable: syllables[Math.floor((syllables.length * (cursorX - left)) / width)],
    };
  });
}

/** Returns the texts at the left edge, the cursor and the right edge of each lane, below any highlight. */
function readLaneTexts(page) {
  return page.getByTestId('lane-cursor').evaluate((cursor) => {
    const viewport = cursor.parentElement;
    const { left, right } = viewport.getBoundingClientRect();
    const readTexts = (testId) => {
      const blocks = [...viewport.querySelectorAll(`[data-testid="${testId}"]`)];
      return [left + 1, cursor.getBoundingClientRect().right, right - 1].map((x) => {
        const block = blocks.find((element) => {
          const rect = element.getBoundingClientRect();
          return (
            rect.left <= x && x < rect.right && !element.closest('[data-testid=phrase-highlight]')
          );
        });
        if (!block) return null;
        const rect = block.getBoundingClientRect();
        const texts = block.innerText.split('\n');
        return texts[Math.floor((texts.length * (x - rect.left)) / rect.width)];
      });
    };
    return { beatTexts: readTexts('lane-beat'), phraseTexts: readTexts('lane-phrase') };
  });
}

function readEnginePosition(page) {
  return page.evaluate(() => {
    const hits = window.preview.device.getHits();
    const { beatIndex, syllable } = hits.findLast((hit) => hit.layer === 'voice');
    return { beatIndex, syllable };
  });
}

test('the lanes of lesson 10 show what the engine plays in cycles 1 to 4', async ({ page }) => {
  const STRIDE_PULSES = 5;
  await playToPulse(page, 10, 1);

  for (let pulseIndex = 1; pulseIndex <= 101; pulseIndex += STRIDE_PULSES) {
    await expect.poll(() => readLanePosition(page)).toEqual(await readEnginePosition(page));
    await advanceClock(page, STRIDE_PULSES * PULSE_SECONDS);
  }
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`both lanes fill the view, in step with the engine, with reduced motion at ${reducedMotion}`, async ({
    page,
  }) => {
    const STRIDE_PULSES = 5;
    const anyText = expect.any(String);
    await page.emulateMedia({ reducedMotion });
    await playToPulse(page, 10, 0);

    for (let pulseIndex = 0; pulseIndex <= 100; pulseIndex += STRIDE_PULSES) {
      const { syllable } = await readEnginePosition(page);
      await expect
        .poll(() => readLaneTexts(page))
        .toEqual({
          beatTexts: [anyText, anyText, anyText],
          phraseTexts: [anyText, syllable, anyText],
        });
      await advanceClock(page, STRIDE_PULSES * PULSE_SECONDS);
    }
  });
}

test('the lanes of lesson 21 show "tam" on samam at the landing', async ({ page }) => {
  await playToPulse(page, 21, 32);

  await expect.poll(() => readLanePosition(page)).toEqual({ beatIndex: 0, syllable: 'tam' });
});

test('the status of lesson 10 counts down to the meeting on samam', async ({ page }) => {
  await playToPulse(page, 10, 0);

  for (const expectedStatus of ['in 3 cycles', 'in 2 cycles', 'in 1 cycle', 'Together on samam']) {
    await expect.poll(() => readStackText(page, 'lane-status')).toContain(expectedStatus);
    await advanceClock(page, 32 * PULSE_SECONDS);
  }
});
