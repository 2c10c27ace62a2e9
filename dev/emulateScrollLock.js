function isScrollLocked(element) {
  return element instanceof Element && getComputedStyle(element).touchAction === 'none';
}

/**
 * Lets `scrollEnabled={false}` take effect during a touch, as it does on a phone. A browser decides
 * at the start of the touch, and would cancel the drag of a tile to scroll the timeline.
 */
export function emulateScrollLock() {
  const handleTouchMove = (event) => {
    if (event.cancelable && event.composedPath().some(isScrollLocked)) event.preventDefault();
  };
  document.addEventListener('touchmove', handleTouchMove, { passive: false });
}
