/**
 * Returns browser stand-ins for the phone's services, and a `log` of what the app asked of them.
 * Escape is the back button, shared text goes to the clipboard, and `setFontScale` is the phone's
 * text size setting.
 */
export function createBrowserServices() {
  const log = { hapticCount: 0, isKeptAwake: false, sharedTexts: [] };
  const dimensionListeners = new Set();
  let fontScale = 1;

  function setFontScale(scale) {
    fontScale = scale;
    dimensionListeners.forEach((listener) => listener());
  }

  const services = {
    haptics: {
      ImpactFeedbackStyle: { Heavy: 'heavy' },
      async impactAsync() {
        log.hapticCount += 1;
      },
    },
    keepAwake: {
      async activateKeepAwakeAsync() {
        log.isKeptAwake = true;
      },
      async deactivateKeepAwake() {
        log.isKeptAwake = false;
      },
    },
    share: {
      async share({ message }) {
        log.sharedTexts.push(message);
        await navigator.clipboard.writeText(message);
      },
    },
    dimensions: {
      get: () => ({ fontScale }),
      addEventListener(eventName, listener) {
        dimensionListeners.add(listener);
        return { remove: () => dimensionListeners.delete(listener) };
      },
    },
    backHandler: {
      addEventListener(eventName, listener) {
        const handleKeyUp = (event) => event.key === 'Escape' && listener();
        document.addEventListener('keyup', handleKeyUp);
        return { remove: () => document.removeEventListener('keyup', handleKeyUp) };
      },
    },
  };
  return { services, log, setFontScale };
}
