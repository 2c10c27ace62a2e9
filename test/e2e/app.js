export const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab', 'slider'];

/** Launches the app, or relaunches it with its stored data. */
export async function launchApp(page) {
  await page.goto('/');
  await page.getByRole('tablist').waitFor();
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).tap();
}

export async function selectOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

export async function waitForSheetToClose(page) {
  await page.getByRole('dialog').first().waitFor({ state: 'detached' });
}

/** Presses Play and waits until the first beat is audible. */
export async function startPlayback(page) {
  await getButton(page, 'Play').tap();
  await page.waitForFunction(() => window.preview.audioEngine.getPlayhead() !== null);
}

/** Returns the hits of `layer` since playback started, in the format of the render command. */
export function readHits(page, layer) {
  return page.evaluate(
    (expectedLayer) => window.preview.device.getHits().filter((hit) => hit.layer === expectedLayer),
    layer,
  );
}

/** Fast-forwards the running engine. */
export function advanceClock(page, seconds) {
  return page.evaluate((duration) => window.preview.device.advanceClock(duration), seconds);
}

/** Returns the text that the visible IndexedStack with `testId` shows. */
export function readStackText(page, testId) {
  return page
    .getByTestId(testId)
    .filter({ visible: true })
    .evaluate((viewport) => {
      const column = viewport.firstElementChild;
      const offset = viewport.getBoundingClientRect().top - column.getBoundingClientRect().top;
      return column.children[Math.round(offset / viewport.clientHeight)]?.textContent ?? null;
    });
}
