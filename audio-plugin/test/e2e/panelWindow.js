import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Centres of controls in the panel at its initial size. */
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

/** Waits for the scripted host's panel, and returns its X window id. */
export function findPanelWindow() {
  return runXdotool('search', '--sync', '--onlyvisible', '--name', '^Samam$').trim();
}

export function clickControl(controlName) {
  const [x, y] = CONTROL_POSITIONS[controlName];
  runXdotool('mousemove', '--window', findPanelWindow(), x, y, 'click', 1);
}

/** Moves the pointer to the panel's margin, where it highlights no control. */
export function resetPointer() {
  runXdotool('mousemove', '--window', findPanelWindow(), 1, 1);
}

/** Repeats `command` until `isExpected(reply)`, and returns that reply. */
export async function waitForReply(host, command, isExpected) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const reply = await host.sendCommand(command);
    if (isExpected(reply)) return reply;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No reply to ${JSON.stringify(command)} met ${isExpected} in ${TIMEOUT_MS} ms`);
}
