import { UNDO_TIMEOUT_MS } from '../../src/constants/limits';

export function getToasts(page) {
  return page.getByTestId('toast');
}

/** Keeps toasts from expiring, so that a test on a slow machine cannot miss one. Call before launch. */
export function disableToastTimeout(page) {
  return page.addInitScript((toastTimeoutMs) => {
    const originalSetTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...callbackArguments) =>
      delayMs === toastTimeoutMs ? 0 : originalSetTimeout(callback, delayMs, ...callbackArguments);
  }, UNDO_TIMEOUT_MS);
}
