import { createSelector, createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { DEFAULT_ENGINE_CONFIG } from '../lib/engineConfig';
import { buildTrainerSequence } from '../lib/trainer/trainerSequence';
import { buildTrainerTransport } from '../lib/trainer/trainerTransport';

export const practiceSlice = createSlice({
  name: 'practice',
  initialState: DEFAULT_ENGINE_CONFIG,
  reducers: {
    /** The payload holds the changed EngineConfig fields. */
    practiceChanged: (config, { payload }) => Object.assign(config, payload),
    /** The payload is a whole EngineConfig, from a preset, a lesson or storage. */
    practiceLoaded: (config, { payload }) => payload,
  },
});

export const { practiceChanged, practiceLoaded } = practiceSlice.actions;

export const selectPracticeConfig = (state) => state.practice;

// Tempo, sound and drone are left out, so changing them never rebuilds the sequence.
const selectRhythm = createSelector(
  [selectPracticeConfig],
  ({ tempoBpm, sound, droneOn, ...rhythm }) => rhythm,
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectPracticeSequence = createSelector(
  [
    selectRhythm,
    (state) => state.trainer.countIn,
    (state) => state.trainer.listenAndRepeat,
    (state) => state.trainer.nadaiLadder,
  ],
  (rhythm, countIn, listenAndRepeat, nadaiLadder) =>
    buildTrainerSequence(rhythm, { countIn, listenAndRepeat, nadaiLadder }),
);

const selectPracticeTransport = createSelector(
  [
    (state) => state.practice.tempoBpm,
    (state) => state.trainer.tempoRamp,
    (state) => state.trainer.timer,
  ],
  (tempoBpm, tempoRamp, timer) => buildTrainerTransport(tempoBpm, { tempoRamp, timer }),
);

export function selectPracticePlaybackConfig(state) {
  return {
    sequence: selectPracticeSequence(state),
    transport: selectPracticeTransport(state),
    sound: state.practice.sound,
    droneOn: state.practice.droneOn,
  };
}
