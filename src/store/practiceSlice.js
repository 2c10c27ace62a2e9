import { createSelector, createSlice } from '@reduxjs/toolkit';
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

// Tempo, sound and drone are not inputs: a new sequence would restart the Trainer.
export const selectPracticeSequence = createSelector(
  [
    (state) => state.practice.talaId,
    (state) => state.practice.kalai,
    (state) => state.practice.nadai,
    (state) => state.practice.speed,
    (state) => state.practice.phraseLength,
    (state) => state.practice.phraseMode,
    (state) => state.trainer.countIn,
    (state) => state.trainer.listenAndRepeat,
    (state) => state.trainer.nadaiLadder,
  ],
  (talaId, kalai, nadai, speed, phraseLength, phraseMode, countIn, listenAndRepeat, nadaiLadder) =>
    buildTrainerSequence(
      { talaId, kalai, nadai, speed, phraseLength, phraseMode },
      { countIn, listenAndRepeat, nadaiLadder },
    ),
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
