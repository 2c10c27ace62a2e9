import { createSelector, createSlice } from '@reduxjs/toolkit';
import { createSection, createSequence, createTransport } from '../lib/sequence';
import { getPhraseSyllables } from '../lib/syllables';
import { getTala } from '../lib/talas';
import { playbackRequested, playbackStopped, selectActiveSource } from './playbackSlice';

export const AUDITION_TALA = getTala({ talaId: 'rupakam' });
const TEMPO_BPM = 72;
const PULSES_PER_BEAT = 4;
const CYCLE_SECONDS = (AUDITION_TALA.beats * 60) / TEMPO_BPM;

/** The Mixer's short example: one layer, over the click as a reference level. */
export const auditionSlice = createSlice({
  name: 'audition',
  initialState: { layer: 'click', startTimeMs: 0, durationSeconds: CYCLE_SECONDS },
  reducers: {
    auditionChanged: (audition, { payload }) => payload,
  },
});

const { auditionChanged } = auditionSlice.actions;

/**
 * Plays `layer` until the end of the next cycle, unless another source is playing. A call during an
 * audition extends it. The engine's timer ends it, so it also ends in the background.
 */
export const auditionLayer = (layer) => (dispatch, getState) => {
  const activeSource = selectActiveSource(getState());
  if (activeSource !== null && activeSource !== 'audition') return;

  const { audition } = getState();
  const nowMs = performance.now();
  const endTimeMs = audition.startTimeMs + 1000 * audition.durationSeconds;
  const isRunning = activeSource === 'audition' && nowMs < endTimeMs;
  const startTimeMs = isRunning ? audition.startTimeMs : nowMs;
  const cycleIndex = Math.floor((nowMs - startTimeMs) / (1000 * CYCLE_SECONDS));
  const durationSeconds = (cycleIndex + 2) * CYCLE_SECONDS;

  dispatch(auditionChanged({ layer, startTimeMs, durationSeconds }));
  if (!isRunning) dispatch(playbackRequested('audition'));
};

export const stopAudition = () => (dispatch, getState) => {
  if (selectActiveSource(getState()) === 'audition') dispatch(playbackStopped());
};

const selectAuditionSequence = createSelector(
  [({ audition }) => audition.layer === 'click' || audition.layer === 'drone'],
  (isSyllableMuted) =>
    createSequence(AUDITION_TALA, {
      patterns: [[getPhraseSyllables(PULSES_PER_BEAT)]],
      sections: [
        createSection({
          beatCount: AUDITION_TALA.beats,
          pulsesPerBeat: PULSES_PER_BEAT,
          isSyllableMuted,
        }),
      ],
    }),
);

const selectAuditionTransport = createSelector(
  [({ audition }) => audition.durationSeconds],
  (stopAfterSeconds) => ({ ...createTransport(TEMPO_BPM), stopAfterSeconds }),
);

export function selectAuditionPlaybackConfig(state) {
  return {
    sequence: selectAuditionSequence(state),
    transport: selectAuditionTransport(state),
    sound: state.audition.layer === 'tabla' ? 'tabla' : 'voice',
    droneOn: state.audition.layer === 'drone',
  };
}
