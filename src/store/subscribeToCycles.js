/** Calls `listener(playhead)` on the first pulse event of each cycle. Returns a function that unsubscribes. */
export function subscribeToCycles(audioEngine, listener) {
  let lastCycleIndex = null;
  return audioEngine.onPulse((playhead) => {
    if (playhead.cycleIndex === lastCycleIndex) return;
    lastCycleIndex = playhead.cycleIndex;
    listener(playhead);
  });
}
