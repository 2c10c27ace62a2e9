import { isAnyOf } from '@reduxjs/toolkit';
import samples from '../../data/samples.json';
import { i18n } from '../locales/i18n';
import { createResourceListener } from './createResourceListener';
import {
  isActiveStatus,
  playbackFailed,
  playbackRequested,
  playbackStarted,
  playbackStopped,
  samplesFailed,
  samplesLoaded,
  samplesRequested,
  selectActiveSource,
  selectPlayingSource,
  selectRampedTempo,
  tempoRamped,
} from './playbackSlice';
import { selectPlaybackConfig } from './playbackSources';
import { practiceChanged, practiceSetupReplaced } from './practiceSlice';
import { subscribeToCycles } from './subscribeToCycles';

// The text is fixed for a whole playback, so it names nothing that the user can change.
function createNotification() {
  return {
    title: i18n.t('common.appName'),
    subtitle: i18n.t('home.tagline'),
    stopLabel: i18n.t('playback.stop'),
  };
}

async function loadSamples(action, { dispatch, extra: { audioEngine } }) {
  try {
    await audioEngine.loadSamples(samples);
    dispatch(samplesLoaded());
  } catch (error) {
    dispatch(samplesFailed(error.message));
  }
}

async function startPlayback(action, listener) {
  const { dispatch, getState, signal, extra } = listener;
  listener.cancelActiveListeners();
  const { sampleStatus, status } = getState().playback;
  if (sampleStatus === 'failed') dispatch(samplesRequested());
  // A request made before the samples are ready is served by the samplesLoaded action.
  if (sampleStatus !== 'loaded' || status !== 'starting') return;
  try {
    const config = selectPlaybackConfig(getState());
    await extra.audioEngine.startPlayback(config, createNotification());
    if (!signal.aborted) dispatch(playbackStarted());
  } catch (error) {
    if (!signal.aborted) dispatch(playbackFailed(error.message));
  }
}

function isEngineRunning({ playback }) {
  return playback.sampleStatus === 'loaded' && isActiveStatus(playback.status);
}

function sendConfigChanges(action, { getOriginalState, getState, extra: { audioEngine } }) {
  const previousState = getOriginalState();
  const previousConfig = selectPlaybackConfig(previousState);
  const config = selectPlaybackConfig(getState());
  const changes = Object.fromEntries(
    Object.entries(config).filter(([field, value]) => value !== previousConfig[field]),
  );

  const rampedTempoBpm = selectRampedTempo(getState());
  if (rampedTempoBpm !== null && changes.transport) {
    // A new timer or ramp continues from the tempo reached.
    changes.transport = { ...config.transport, tempoBpm: rampedTempoBpm };
  } else if (rampedTempoBpm === null && selectRampedTempo(previousState) !== null) {
    // The user set a tempo during the ramp; it may equal the one that the ramp started from.
    changes.transport = config.transport;
  }
  if (Object.keys(changes).length > 0) audioEngine.setConfig(changes);
}

function selectIsRamping(state) {
  return (
    selectPlayingSource(state) !== null && selectPlaybackConfig(state).transport.tempoRamp !== null
  );
}

/** Tracks the tempo of a ramp. A ramp turned off while playing leaves that tempo in the setup. */
function subscribeRampedTempo({ dispatch, getState, extra: { audioEngine } }) {
  const unsubscribe = subscribeToCycles(audioEngine, ({ tempoBpm }) =>
    dispatch(tempoRamped(tempoBpm)),
  );
  return () => {
    unsubscribe();
    const tempoBpm = selectRampedTempo(getState());
    if (tempoBpm !== null) dispatch(practiceChanged({ tempoBpm }));
  };
}

/** The count-in, ramp and timer of a new setup all count from the start of playback. */
function restartPractice(action, { dispatch, getState }) {
  if (selectActiveSource(getState()) === 'practice') dispatch(playbackRequested('practice'));
}

/** Listener middleware entries that keep the engine in step with the playback state. */
export const playbackListeners = [
  { actionCreator: samplesRequested, effect: loadSamples },
  { matcher: isAnyOf(playbackRequested, samplesLoaded), effect: startPlayback },
  {
    actionCreator: playbackStopped,
    effect: (action, { extra }) => extra.audioEngine.stopPlayback(),
  },
  {
    predicate: (action, state, previousState) =>
      isEngineRunning(previousState) && isEngineRunning(state) && !playbackRequested.match(action),
    effect: sendConfigChanges,
  },
  { actionCreator: practiceSetupReplaced, effect: restartPractice },
  createResourceListener(selectIsRamping, subscribeRampedTempo),
];
