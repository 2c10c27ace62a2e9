import {
  advanceClock,
  getButton,
  readHits,
  readStackText,
  startPlayback,
  waitForSheetToClose,
} from './app';
import { expect, test } from './fixtures';
import {
  closeWithDone,
  getGridPulses,
  getSwitch,
  getTempoSlider,
  launchPractice,
  openField,
} from './practice';

async function enableOption(page, name) {
  await openField(page, 'Trainer');
  await getSwitch(page, name).tap();
}

async function playWithOption(page, name) {
  await enableOption(page, name);
  await closeWithDone(page);
  await startPlayback(page);
}

function expectStackText(page, testId) {
  return expect.poll(() => readStackText(page, testId), { intervals: [100] });
}

test.beforeEach(({ page }) => launchPractice(page));

test('the count-in is named on screen', async ({ page }) => {
  await playWithOption(page, 'Count-in');

  await expectStackText(page, 'current-position').toMatch(/^Count-in/);
});

test('the voice enters one cycle after Play with a count-in', async ({ page }) => {
  await playWithOption(page, 'Count-in');

  await advanceClock(page, 9);

  expect((await readHits(page, 'voice'))[0].frameIndex).toBe(384_000);
});

test('Listen is followed by Your turn', async ({ page }) => {
  await playWithOption(page, 'Listen and repeat');
  await expectStackText(page, 'current-turn').toContain('Listen');

  await advanceClock(page, 7);

  await expectStackText(page, 'current-turn').toContain('Your turn');
});

test("the click can be muted in the user's turn", async ({ page }) => {
  await enableOption(page, 'Listen and repeat');
  await getSwitch(page, 'No click in your turn').tap();
  await closeWithDone(page);
  await startPlayback(page);

  await advanceClock(page, 17);

  expect((await readHits(page, 'click'))[8].frameIndex).toBe(768_000);
});

test('the tempo follows the ramp to its target', async ({ page }) => {
  await playWithOption(page, 'Tempo ramp');

  await advanceClock(page, 140);

  await expect(getTempoSlider(page)).toHaveAttribute('aria-valuenow', '100');
});

test('a ramp whose target equals the tempo is explained', async ({ page }) => {
  const sliderStart = { position: { x: 8, y: 30 } };
  await getTempoSlider(page).tap(sliderStart);
  await enableOption(page, 'Tempo ramp');

  await page.getByRole('slider', { name: 'Target' }).tap(sliderStart);

  await expect(page.getByText('The tempo is already 30 BPM')).toBeVisible();
});

test('the ladder announces the next nadai', async ({ page }) => {
  await playWithOption(page, 'Nadai ladder');

  await advanceClock(page, 16);

  await expect(page.getByText('Next: Khanda · 5')).toBeVisible();
});

test("the count-in announces the ladder's first nadai", async ({ page }) => {
  await enableOption(page, 'Count-in');
  await closeWithDone(page);
  await playWithOption(page, 'Nadai ladder');

  await expect(page.getByText('Next: Chatusra · 4')).toBeVisible();
});

test("the grid follows the ladder's nadai", async ({ page }) => {
  await playWithOption(page, 'Nadai ladder');

  await advanceClock(page, 16);

  await expect(getGridPulses(page)).toHaveCount(24);
});

test('the speeds show no pulse count while the ladder sets the nadai', async ({ page }) => {
  await playWithOption(page, 'Nadai ladder');

  await expect(page.getByRole('radio', { name: 'First speed' })).toHaveText('1st speed');
});

test('an empty ladder is explained', async ({ page }) => {
  await enableOption(page, 'Nadai ladder');

  for (const name of ['Tisra', 'Chatusra', 'Khanda', 'Misra', 'Sankirna']) {
    await page.getByRole('checkbox', { name }).tap();
  }

  await expect(page.getByText('Choose at least two nadais')).toBeVisible();
});

test('the timer shows the time left', async ({ page }) => {
  await playWithOption(page, 'Timer');

  await advanceClock(page, 181);

  await expectStackText(page, 'timer-digit-60').toBe('6');
});

test.describe('a 10-minute timer with a tempo change', () => {
  test.beforeEach(async ({ page }) => {
    await playWithOption(page, 'Timer');
    await advanceClock(page, 100);
    await getButton(page, 'Faster').tap();
    await advanceClock(page, 515);
  });

  test('ends on the first samam after 600 s', async ({ page }) => {
    const clicks = await readHits(page, 'click');

    expect(clicks.at(-1)).toBe(
      clicks.find((hit) => hit.beatIndex === 0 && hit.frameIndex >= 28_800_000),
    );
  });

  test('shows that practice is complete', async ({ page }) => {
    await expect(page.getByText('Practice complete')).toBeVisible();
  });
});

test('the options survive a relaunch', async ({ page }) => {
  await enableOption(page, 'Tempo ramp');
  await closeWithDone(page);

  await launchPractice(page);

  await expect(getButton(page, 'Trainer: Tempo ramp')).toBeVisible();
});

test('the grid pages to the playhead in Sankirna Dhruva in 2-kalai', async ({ page }) => {
  await openField(page, 'Tala');
  await getSwitch(page, '2-kalai').tap();
  await page.getByRole('radio', { name: 'Sankirna Dhruva' }).tap();
  await waitForSheetToClose(page);
  await startPlayback(page);

  await advanceClock(page, 40);

  await expect(page.getByTestId('beat').nth(44)).toBeInViewport({ ratio: 1 });
});
