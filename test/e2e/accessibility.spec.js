import { AxeBuilder } from '@axe-core/playwright';
import { MIN_TARGET_SIZE } from '../../src/constants/theme';
import { openScreenState, SCREEN_STATES, waitForAnimations } from '../screenStates';
import { advanceClock, CONTROL_ROLES, getButton } from './app';
import { PHONES } from './browser';
import { expect, test } from './fixtures';
import { setFontScale, listTextLayoutFaults } from './textLayout';

async function listSeriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    // Needs a keyboard focus stop in each scroll view; a phone's screen reader scrolls without one.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_ROLES.map((role) => `[role=${role}]:visible`).join())
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `target-size: ${control.ariaLabel}`),
      MIN_TARGET_SIZE,
    );
}

for (const stateName of Object.keys(SCREEN_STATES)) {
  test(`${stateName} has no serious accessibility finding`, async ({ page }) => {
    await openScreenState(page, stateName, 'en');

    expect([...(await listSeriousFindings(page)), ...(await listSmallTargets(page))]).toEqual([]);
  });
}

test('pulses and beats change nothing that a screen reader gets', async ({ page }) => {
  await openScreenState(page, 'practice-playing', 'en');
  const expected = await page.locator('#root').ariaSnapshot();

  await advanceClock(page, 9.25);

  await expect(page.getByText('Cycle 2 · Beat 4')).toBeInViewport();
  expect(await page.locator('#root').ariaSnapshot()).toBe(expected);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });
  test.beforeEach(({ page }) => openScreenState(page, 'practice-playing', 'en'));

  test('the hand does not lift before a clap', async ({ page }) => {
    const hand = page.getByTestId('practice-content').getByTestId('hand');
    const expected = await hand.boundingBox();

    await advanceClock(page, 1.58);

    await expect(page.getByText('Cycle 1 · Beat 4')).toBeInViewport();
    expect(await hand.boundingBox()).toEqual(expected);
  });

  test('the syllable does not flash', async ({ page }) => {
    await expect(page.getByTestId('current-syllable')).toHaveCount(0);
  });
});

test.describe('at 200% text size on the smallest phone', () => {
  test.use({ phone: PHONES.small });

  test.beforeEach(async ({ page }) => {
    await openScreenState(page, 'practice-densest', 'en');
    await getButton(page, 'Stop').tap();
    await setFontScale(page, 2);
    await waitForAnimations(page);
  });

  test('240 stays whole', async ({ page }) => {
    await expect(page.getByText('240', { exact: true })).toBeInViewport({ ratio: 1 });
  });

  test('Play stays whole', async ({ page }) => {
    await expect(getButton(page, 'Play')).toBeInViewport({ ratio: 1 });
  });

  test('no text in Practice is clipped', async ({ page }) => {
    expect(await listTextLayoutFaults(page)).toEqual([]);
  });
});
