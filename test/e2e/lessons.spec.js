import {
  getButton,
  launchApp,
  openTab,
  readHits,
  readStackText,
  startPlayback,
  advanceClock,
  waitForSheetToClose,
} from './app';
import { expect, test } from './fixtures';
import { getLessonRow, openLesson, openLessonList } from './lessons';
import { seedStorage } from './storage';

function seedDoneLessons(page, doneCount) {
  const records = Array.from({ length: doneCount }, (_, index) => ({
    lessonId: index + 1,
    done: true,
    lastOpenedAt: '2026-01-01T00:00:00.000Z',
  }));
  return seedStorage(page, { progress: { schemaVersion: 1, records } });
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test.describe('on a fresh install', () => {
  test.beforeEach(({ page }) => launchApp(page));

  test('acceptance check 1: Lessons shows 0/22', async ({ page }) => {
    await expect(getButton(page, 'Lessons, 0 of 22 done')).toContainText('0/22');
  });

  test('the list marks lesson 1 as next', async ({ page }) => {
    await openLessonList(page);

    await expect(getLessonRow(page, 1)).toContainText('Up next · 4 min');
  });

  test('the list leads to the glossary', async ({ page }) => {
    await openLessonList(page);

    await getButton(page, 'Glossary').tap();

    await expect(page.getByText('Two beats: a clap, then a wave.')).toBeVisible();
  });

  test('a glossary term leads to the lesson that teaches it', async ({ page }) => {
    await openLessonList(page);
    await getButton(page, 'Glossary').tap();

    await getButton(page, 'Karvai: Lesson 20').tap();

    await expect(page.getByRole('heading', { name: 'Three times makes an ending' })).toBeVisible();
  });

  test('lesson 22 opens its korvai in the Explorer', async ({ page }) => {
    await openLesson(page, 22);

    await getButton(page, 'Open in Explorer').tap();

    await expect(page.getByText('32 units')).toBeVisible();
  });
});

test.describe('in lesson 3', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await openLesson(page, 3);
  });

  test('acceptance check 9: Home shows 1/22 after Mark done and a restart', async ({ page }) => {
    await getButton(page, 'Mark done').tap();

    await launchApp(page);

    await expect(getButton(page, 'Lessons, 1 of 22 done')).toContainText('1/22');
  });

  test('Resume returns to it after a restart', async ({ page }) => {
    await launchApp(page);

    await page.getByRole('button', { name: /^Resume/ }).tap();

    await expect(getHeading(page, 'Lesson 3')).toBeVisible();
  });

  test('Mark done leads on to the first card of lesson 4', async ({ page }) => {
    await getButton(page, 'Next card').tap();
    await getButton(page, 'Mark done').tap();

    await getButton(page, 'Next lesson').tap();

    await expect(getHeading(page, 'A phrase across two beats')).toBeVisible();
    await expect(page.getByLabel('Card 1 of 5')).toBeVisible();
  });

  test('the done mark is taken back from its sheet', async ({ page }) => {
    await getButton(page, 'Mark done').tap();

    await getButton(page, 'Mark not done').tap();

    await expect(getButton(page, 'Mark done')).toBeVisible();
  });

  test('the done mark is taken back by a second tap', async ({ page }) => {
    await getButton(page, 'Mark done').tap();
    await getButton(page, 'Close').tap();
    await waitForSheetToClose(page);

    await getButton(page, 'Done').tap();

    await expect(getButton(page, 'Mark done')).toBeVisible();
  });

  test('its goal card stops asking for the done mark once that is set', async ({ page }) => {
    await getButton(page, 'Mark done').tap();

    await expect(page.getByTestId('lesson-card').last()).toContainText('Lesson 3 done');
  });

  test('a swipe turns the card', async ({ page }) => {
    const { x, y, width } = await page.getByTestId('lesson-card').first().boundingBox();
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });

    await sendTouch('touchStart', [{ x: x + 0.9 * width, y: y + 40 }]);
    for (const fraction of [0.8, 0.6, 0.4, 0.2]) {
      await sendTouch('touchMove', [{ x: x + fraction * width, y: y + 40 }]);
    }
    await sendTouch('touchEnd', []);

    await expect(page.getByLabel('Card 2 of 5')).toBeVisible();
  });

  test('Back during a card turn returns to the list without an error', async ({ page }) => {
    await page.getByTestId('lesson-cards').evaluate((cards) => {
      const backButton = document.querySelector('[aria-label=Back]:not([aria-hidden=true] *)');
      cards.addEventListener('scroll', () => {
        if (document.querySelector('[aria-label="Card 2 of 5"]')) backButton.click();
      });
    });

    await getButton(page, 'Next card').tap();

    await expect(getLessonRow(page, 3)).toBeVisible();
    // The scroll view emits its last scroll event 100 ms after the previous one.
    await page.waitForTimeout(200);
  });

  test('the end of the tempo slider plays at 80 BPM', async ({ page }) => {
    const slider = page.getByRole('slider', { name: 'Tempo' });
    const { width, height } = await slider.boundingBox();

    await slider.tap({ position: { x: width - 1, y: height / 2 } });
    await startPlayback(page);

    expect(await page.evaluate(() => window.preview.audioEngine.getPlayhead().tempoBpm)).toBe(80);
  });

  test('listen and repeat hands the second cycle to the learner', async ({ page }) => {
    await page.getByRole('switch', { name: 'Listen and repeat' }).tap();
    await startPlayback(page);

    await advanceClock(page, 8);

    await expect.poll(() => readStackText(page, 'current-turn')).toContain('Your turn');
    expect(await readHits(page, 'voice')).toHaveLength(32);
  });

  test('the playback indicator leads back to it', async ({ page }) => {
    await startPlayback(page);
    await getButton(page, 'Back').tap();

    await getButton(page, 'Now playing: Adi · 55').tap();

    await expect(getHeading(page, 'Lesson 3')).toBeVisible();
  });

  test('Try in Practice opens Practice at its tempo', async ({ page }) => {
    await getButton(page, 'Try in Practice').tap();

    await expect(getHeading(page, 'Practice')).toBeVisible();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '55');
  });

  test('Practice otherwise keeps its own tempo', async ({ page }) => {
    await getButton(page, 'Back').tap();
    await getButton(page, 'Back').tap();

    await openTab(page, 'Practice');

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '60');
  });
});

test('the list counts the done lessons of each group', async ({ page }) => {
  await seedDoneLessons(page, 6);
  await launchApp(page);

  await openLessonList(page);

  const expectedCounts = ['4 of 4', '2 of 6', '0 of 4', '0 of 5', '0 of 3'];
  await expect(page.getByText(/^\d of \d$/)).toHaveText(expectedCounts);
});

test('the list opens with the next lesson in view', async ({ page }) => {
  await seedDoneLessons(page, 18);
  await launchApp(page);

  await openLessonList(page);

  await expect(getLessonRow(page, 19)).toBeInViewport({ ratio: 1 });
});

test('finishing the last lesson leaves the list in its all-done state', async ({ page }) => {
  await seedDoneLessons(page, 21);
  await launchApp(page);
  await openLesson(page, 22);

  await getButton(page, 'Mark done').tap();
  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();

  await expect(getHeading(page, 'Congratulations!')).toBeVisible();
});
