/** Runs in the page. From then on, a timeout of exactly `disabledDelayMs` never fires. */
export function disableTimeouts(disabledDelayMs) {
  const originalSetTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...callbackArguments) =>
    delayMs === disabledDelayMs ? 0 : originalSetTimeout(callback, delayMs, ...callbackArguments);
}
