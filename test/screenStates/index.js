import { failStorageCalls, seedStorage } from '../e2e/storage';
import { disableToastTimeout } from '../e2e/toasts';
import { createDriver } from './createDriver';
import { EXPLORER_STATES } from './explorerStates';
import { HOME_STATES } from './homeStates';
import { LESSON_STATES } from './lessonStates';
import { PRACTICE_STATES } from './practiceStates';
import { SETTINGS_STATES } from './settingsStates';

const ANIMATION_TIMEOUT_MS = 500;

/**
 * Every screen and state of the app, by name: `{ storedValues?, failingStorageCall?, initScript?,
 * steps }`. Each step is a function of the driver from createDriver.
 */
export const SCREEN_STATES = {
  ...HOME_STATES,
  ...PRACTICE_STATES,
  ...EXPLORER_STATES,
  ...LESSON_STATES,
  ...SETTINGS_STATES,
};

export function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

/** Launches the app on a new `page`, whose locale must be `language`, and brings it to the state `name`. */
export async function openScreenState(page, name, language) {
  const { storedValues = {}, failingStorageCall, initScript, steps = [] } = SCREEN_STATES[name];
  await seedStorage(page, storedValues);
  if (failingStorageCall) await failStorageCalls(page, ...failingStorageCall);
  if (initScript) await page.addInitScript(initScript);
  await disableToastTimeout(page);
  await page.goto('/?manualClock');
  await page.getByRole('tablist').waitFor();

  const driver = createDriver(page, language);
  for (const runStep of steps) await runStep(driver);
  await waitForAnimations(page);
}
