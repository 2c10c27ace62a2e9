import { LONG_PRESS_MS } from '../../src/constants/limits';
import { getButton, launchApp, openTab, waitForSheetToClose } from './app';
import { disableTimeouts } from './disableTimeouts';
import { disableToastTimeout } from './toasts';

export async function launchExplorer(page) {
  await disableToastTimeout(page);
  await launchApp(page);
  await openTab(page, 'Explorer');
}

export function getTiles(page) {
  return page.getByTestId('timeline-tile');
}

/** Returns the units of each tile of the timeline. */
export function readTileUnits(page) {
  return getTiles(page).evaluateAll((tiles) => tiles.map((tile) => parseInt(tile.ariaLabel, 10)));
}

/** Taps palette buttons: a number is that jati, and "rest 2" is that rest. */
export async function appendTiles(page, names) {
  for (const name of names) {
    await getButton(page, typeof name === 'number' ? `Add jati ${name}` : `Add ${name}`).tap();
  }
}

export async function tapRepeatedly(page, buttonName, tapCount) {
  for (let index = 0; index < tapCount; index += 1) await getButton(page, buttonName).tap();
}

export async function closeSheet(page, title) {
  await getButton(page.getByRole('dialog', { name: title }), 'Close').tap();
  await waitForSheetToClose(page);
}

export async function openSetup(page) {
  await page.getByRole('button', { name: /^Phrase setup/ }).tap();
}

export async function typePhraseText(page, text) {
  await getButton(page, 'More').tap();
  await getButton(page.getByRole('dialog'), 'Type or paste').tap();
  await page.getByRole('textbox', { name: 'Phrase text' }).fill(text);
}

export async function importPhraseText(page, text) {
  await typePhraseText(page, text);
  await getButton(page, 'Import').tap();
  await getButton(page, 'Clear').waitFor();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const MOVE_STEP_COUNT = 6;
// A finger lifted sooner after moving starts a fling, during which Chromium discards the next tap.
const FLING_TIMEOUT_MS = 150;

/** Puts a finger on the centre of `locator`. Returns its `start` point, `moveTo(point)` and `lift()`. */
async function pressFinger(page, locator) {
  // Waits until the element is in view and still.
  await locator.tap({ trial: true });
  const start = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  let position = start;

  async function moveTo(target) {
    const moves = Array.from({ length: MOVE_STEP_COUNT }, (_, index) => {
      const fraction = (index + 1) / MOVE_STEP_COUNT;
      const x = position.x + fraction * (target.x - position.x);
      const y = position.y + fraction * (target.y - position.y);
      return sendTouch('touchMove', [{ x, y }]);
    });
    position = target;
    await Promise.all(moves);
  }

  async function lift() {
    await page.waitForTimeout(FLING_TIMEOUT_MS);
    await sendTouch('touchEnd', []);
  }
  return { start, moveTo, lift };
}

/** Holds the tile at `index` until it lifts, and returns the finger. */
export async function liftTile(page, index) {
  const finger = await pressFinger(page, getTiles(page).nth(index));
  await page.getByTestId('dragged-tile').waitFor();
  return finger;
}

/** Moves a finger by `{ x, y }` from the tile at `index`, and returns it still down. */
export async function startSwipe(page, index, { x = 0, y = 0 }) {
  // Without its timer, a slow machine cannot turn the swipe into a long press.
  await page.evaluate(disableTimeouts, LONG_PRESS_MS);
  const finger = await pressFinger(page, getTiles(page).nth(index));
  await finger.moveTo({ x: finger.start.x + x, y: finger.start.y + y });
  return finger;
}

export async function swipeTile(page, index) {
  const finger = await startSwipe(page, index, { x: -70 });
  await finger.lift();
}
