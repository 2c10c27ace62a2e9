import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { practiceChanged, practiceLoaded } from './practiceSlice';

/** True for the statuses in which the engine holds, or is opening, the audio device. */
export function isActiveStatus(status) {
  return status === 'starting' || status === 'playing';
}

function leaveActiveStatus(playback, status) {
  if (isActiveStatus(playback.status)) playback.status = status;
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: {
    /** loading, loaded or failed. */
    sampleStatus: 'loading',
    /** stopped, starting, playing, paused, failed or completed. */
    status: 'stopped',
    /** The key of PLAYBACK_SOURCES that `status` describes. */
    source: null,
    /** The tempo that a ramp has reached since the user last set one, or null. */
    rampedTempoBpm: null,
  },
  reducers: {
    samplesRequested(playback) {
      playback.sampleStatus = 'loading';
    },
    samplesLoaded(playback) {
      playback.sampleStatus = 'loaded';
    },
    samplesFailed(playback) {
      playback.sampleStatus = 'failed';
      leaveActiveStatus(playback, 'failed');
    },
    playbackRequested(playback, { payload: source }) {
      playback.status = 'starting';
      playback.source = source;
      playback.rampedTempoBpm = null;
    },
    playbackStopped(playback) {
      playback.status = 'stopped';
    },
    playbackStarted: (playback) => leaveActiveStatus(playback, 'playing'),
    playbackFailed: (playback) => leaveActiveStatus(playback, 'failed'),
    playbackInterrupted: (playback) => leaveActiveStatus(playback, 'paused'),
    playbackEnded(playback, { payload: { isComplete } }) {
      // While starting, the event belongs to the previous playback.
      if (playback.status !== 'starting') playback.status = isComplete ? 'completed' : 'stopped';
    },
    engineStatusRead(playback, { payload: engineStatus }) {
      if (playback.status === 'playing') playback.status = engineStatus;
    },
    tempoRamped(playback, { payload: tempoBpm }) {
      playback.rampedTempoBpm = tempoBpm;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(practiceChanged, practiceLoaded), (playback, { payload }) => {
      if ('tempoBpm' in payload) playback.rampedTempoBpm = null;
    });
  },
});

export const {
  engineStatusRead,
  playbackEnded,
  playbackFailed,
  playbackInterrupted,
  playbackRequested,
  playbackStarted,
  playbackStopped,
  samplesFailed,
  samplesLoaded,
  samplesRequested,
  tempoRamped,
} = playbackSlice.actions;

/** Returns the status that the screen of `source` shows: a `status` value, or `loading`. */
export function selectPlaybackStatus({ playback }, source) {
  if (playback.sampleStatus !== 'loaded') return playback.sampleStatus;
  return playback.source === source ? playback.status : 'stopped';
}

/** Returns the source that is starting or playing, or null. */
export function selectActiveSource({ playback }) {
  return isActiveStatus(playback.status) ? playback.source : null;
}

/** Returns the source that is audible, or null. */
export function selectPlayingSource({ playback }) {
  return playback.status === 'playing' ? playback.source : null;
}

/** Returns the tempo that a running ramp has reached, or null. */
export function selectRampedTempo({ playback }) {
  return playback.status === 'playing' ? playback.rampedTempoBpm : null;
}

/** Returns the tempo that Practice shows. */
export function selectPracticeTempo(state) {
  return selectRampedTempo(state) ?? state.practice.tempoBpm;
}
