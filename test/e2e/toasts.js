import { UNDO_TIMEOUT_MS } from '../../src/constants/limits';
import { disableTimeouts } from './disableTimeouts';

export function getToasts(page) {
  return page.getByTestId('toast');
}

/** Keeps toasts from expiring, so that a test on a slow machine cannot miss one. Call before launch. */
export function disableToastTimeout(page) {
  return page.addInitScript(disableTimeouts, UNDO_TIMEOUT_MS);
}
