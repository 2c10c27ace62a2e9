import { getButton, launchApp, openTab } from './app';
import { expect, test } from './fixtures';
import { launchPractice, pickOption } from './practice';
import { seedStorage } from './storage';

function getResumeCard(page) {
  return page.getByTestId('resume-card');
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

for (const [tileLabel, screenTitle] of [
  ['Lessons, 0 of 22 done', 'Lessons'],
  ['Practice, Adi · 60 BPM', 'Practice'],
  ['Explorer, Build a phrase', 'Explorer'],
  ['Mixer and settings, Volumes · Drone in C', 'Settings'],
]) {
  test(`the tile "${tileLabel}" opens ${screenTitle}`, async ({ page }) => {
    await launchApp(page);

    await getButton(page, tileLabel).tap();

    await expect(getHeading(page, screenTitle)).toBeVisible();
  });
}

test('the first launch invites the user to lesson 1', async ({ page }) => {
  await launchApp(page);

  await getButton(page, 'Start lesson 1').tap();

  await expect(getHeading(page, 'Lesson 1')).toBeVisible();
});

test('Resume returns to the last Practice setup after a relaunch', async ({ page }) => {
  await launchPractice(page);
  await pickOption(page, 'Tala', 'Khanda Chapu');
  await openTab(page, 'Settings');
  await launchApp(page);
  await expect(getResumeCard(page)).toContainText('Khanda Chapu');

  await getButton(page, 'Resume').tap();

  await expect(getButton(page, /^Tala: Khanda Chapu/)).toBeVisible();
});

test('Resume returns to a lesson that was opened after Practice', async ({ page }) => {
  await launchPractice(page);
  await openTab(page, 'Home');
  await getButton(page, /^Lessons/).tap();
  await getButton(page, /Ta ka di mi/).tap();
  await getHeading(page, 'Lesson 3').waitFor();
  await launchApp(page);

  await getButton(page, 'Resume').tap();

  await expect(getHeading(page, 'Lesson 3')).toBeVisible();
});

test('a finished lesson is counted, and the card offers the next one', async ({ page }) => {
  const records = [{ lessonId: 6, done: true, lastOpenedAt: '2025-03-14T12:00:00.000Z' }];
  await seedStorage(page, { progress: { schemaVersion: 1, records } });

  await launchApp(page);

  await expect(page.getByText('1/22')).toBeVisible();
  await expect(getResumeCard(page)).toContainText('Start lesson 7');
});

test('the preview does not draw Home behind another tab', async ({ page }) => {
  await launchApp(page);

  await openTab(page, 'Practice');

  await expect(page.getByTestId('resume-card')).toBeHidden();
});
