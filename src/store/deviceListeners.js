import { applyMixerSettings } from '../lib/applyMixerSettings';
import { createResourceListener } from './createResourceListener';
import { samplesRequested, selectPlayingSource } from './playbackSlice';
import { subscribeToCycles } from './subscribeToCycles';

const KEEP_AWAKE_TAG = 'playback';
// A vibration later than this is felt as a separate, wrong beat.
const MAX_HAPTIC_DELAY_SECONDS = 0.08;

const selectIsPlaying = (state) => selectPlayingSource(state) !== null;
const selectIsHapticActive = (state) => selectIsPlaying(state) && state.settings.hapticOn;

function acquireKeepAwake({ extra: { keepAwake } }) {
  keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  // Android rejects the release once the Activity is destroyed, and its lock with it.
  return () => Promise.allSettled([keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG)]);
}

function isJustAfterSamam(playhead) {
  return (
    playhead !== null &&
    (playhead.beatPosition * 60) / playhead.tempoBpm <= MAX_HAPTIC_DELAY_SECONDS
  );
}

function subscribeSamamHaptic({ extra: { audioEngine, haptics } }) {
  return subscribeToCycles(audioEngine, ({ cycleIndex }) => {
    // The event may have waited for the JavaScript thread, so read the position again.
    const playhead = audioEngine.getPlayhead();
    if (isJustAfterSamam(playhead) && playhead.cycleIndex === cycleIndex) {
      haptics.impactAsync(haptics.ImpactFeedbackStyle.Heavy);
    }
  });
}

function sendMixerSettings(action, { getState, extra: { audioEngine } }) {
  applyMixerSettings(audioEngine, getState().settings);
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
