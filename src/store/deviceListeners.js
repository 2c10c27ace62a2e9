import { VOLUME_FIELDS } from '../lib/settings';
import { samplesRequested, selectPlayingSource } from './playbackSlice';

const KEEP_AWAKE_TAG = 'playback';
// A vibration later than this is felt as a separate, wrong beat.
const MAX_HAPTIC_DELAY_SECONDS = 0.08;

const selectIsPlaying = (state) => selectPlayingSource(state) !== null;
const selectIsHapticActive = (state) => selectIsPlaying(state) && state.settings.hapticOn;

/**
 * Returns a listener entry that holds a resource while `selectIsActive(state)` is true.
 * `acquire(services)` returns the function that releases it.
 */
function createResourceListener(selectIsActive, acquire) {
  return {
    predicate: (action, state, previousState) =>
      selectIsActive(state) && !selectIsActive(previousState),
    async effect(action, { condition, extra }) {
      const release = acquire(extra);
      await condition((nextAction, state) => !selectIsActive(state));
      release();
    },
  };
}

function acquireKeepAwake({ keepAwake }) {
  keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return () => keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
}

function isJustAfterSamam(playhead) {
  return (
    playhead !== null &&
    (playhead.beatPosition * 60) / playhead.tempoBpm <= MAX_HAPTIC_DELAY_SECONDS
  );
}

function subscribeSamamHaptic({ audioEngine, haptics }) {
  let lastCycleIndex = null;
  return audioEngine.onPulse(({ cycleIndex }) => {
    if (cycleIndex === lastCycleIndex) return;
    lastCycleIndex = cycleIndex;
    // The event may have waited for the JavaScript thread, so read the position again.
    const playhead = audioEngine.getPlayhead();
    if (isJustAfterSamam(playhead) && playhead.cycleIndex === cycleIndex) {
      haptics.impactAsync(haptics.ImpactFeedbackStyle.Heavy);
    }
  });
}

function sendMixerSettings(action, { getState, extra: { audioEngine } }) {
  const { settings } = getState();
  for (const [layer, field] of Object.entries(VOLUME_FIELDS)) {
    audioEngine.setGain(layer, settings[field]);
  }
  audioEngine.setDronePitch(settings.dronePitch);
  audioEngine.setReverbOn(settings.reverbOn);
}

/** Listener middleware entries for the mixer, the screen lock and the beat-1 haptic. */
export const deviceListeners = [
  {
    predicate: (action, state, previousState) =>
      samplesRequested.match(action) || state.settings !== previousState.settings,
    effect: sendMixerSettings,
  },
  createResourceListener(selectIsPlaying, acquireKeepAwake),
  createResourceListener(selectIsHapticActive, subscribeSamamHaptic),
];
