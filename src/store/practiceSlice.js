import { createSelector, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_ENGINE_CONFIG } from '../lib/engineConfig';
import { buildSequence, createTransport } from '../lib/sequence';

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

// Tempo, sound and drone are not inputs, so changing them never rebuilds the sequence.
export const selectPracticeSequence = createSelector(
  [
    (state) => state.practice.talaId,
    (state) => state.practice.kalai,
    (state) => state.practice.nadai,
    (state) => state.practice.speed,
    (state) => state.practice.phraseLength,
    (state) => state.practice.phraseMode,
  ],
  (talaId, kalai, nadai, speed, phraseLength, phraseMode) =>
    buildSequence({ talaId, kalai, nadai, speed, phraseLength, phraseMode }),
);

const selectPracticeTransport = createSelector(
  [(state) => state.practice.tempoBpm],
  createTransport,
);

export function selectPracticePlaybackConfig(state) {
  return {
    sequence: selectPracticeSequence(state),
    transport: selectPracticeTransport(state),
    sound: state.practice.sound,
    droneOn: state.practice.droneOn,
  };
}
