import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { colors } from '../../../src/constants/theme';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Points of the panel at its initial size. */
const MARGIN_POSITION = [1, 1];
const CONTROL_POSITIONS = { randomize: [633, 532], preview: [819, 532] };

function runXdotool(...commandArguments) {
  return execFileSync('xdotool', commandArguments.map(String), {
    encoding: 'utf8',
    timeout: TIMEOUT_MS,
  });
}

/** Starts the window manager without which JUCE shows no window. Returns its process. */
export async function startWindowManager() {
  const windowManager = spawn('openbox', ['--sm-disable', '--startup', 'echo ready'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(windowManager.stdout, 'data');
  return windowManager;
}

/** Polls `readValue` until `isExpected` accepts its result, and returns that result. */
export async function waitUntil(readValue, isExpected) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (isExpected(value)) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No value met ${isExpected} within ${TIMEOUT_MS} ms`);
}

function findPanelWindow() {
  return runXdotool('search', '--sync', '--onlyvisible', '--name', '^Samam$').trim();
}

/** Runs ImageMagick's `import` on the scripted host's window, and returns its output. */
export function capturePanel(...importArguments) {
  return execFileSync('import', ['-window', findPanelWindow(), ...importArguments], {
    encoding: 'utf8',
  });
}

function movePointer([x, y]) {
  runXdotool('mousemove', '--window', findPanelWindow(), x, y);
}

function readPixelColor([x, y]) {
  return capturePanel('-crop', `1x1+${x}+${y}`, '-depth', '8', 'txt:').match(/#[0-9A-F]{6}/)[0];
}

/** Waits until the panel has painted its background, since an earlier click would be lost. */
export async function clickControl(controlName) {
  await waitUntil(
    () => readPixelColor(MARGIN_POSITION),
    (color) => color === colors.screenBackground,
  );
  movePointer(CONTROL_POSITIONS[controlName]);
  runXdotool('click', 1);
}

/** Moves the pointer to the panel's margin, where it highlights no control. */
export function resetPointer() {
  movePointer(MARGIN_POSITION);
}
