import { createSelector, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_ENGINE_CONFIG, engineConfigSchema } from '../lib/engineConfig';
import { buildTrainerSequence } from '../lib/trainer/trainerSequence';
import { buildTrainerTransport } from '../lib/trainer/trainerTransport';
import { defineStoredObject } from './persistence/defineStoredField';

export const practiceSlice = createSlice({
  name: 'practice',
  initialState: DEFAULT_ENGINE_CONFIG,
  reducers: {
    /** The payload holds the changed EngineConfig fields. */
    practiceChanged: (config, { payload }) => Object.assign(config, payload),
    /** The payload is the stored EngineConfig. */
    practiceLoaded: (config, { payload }) => payload,
    /** The payload is the `{ config, trainer }` of a preset, a lesson or an undo. */
    practiceSetupReplaced: (config, { payload }) => payload.config,
  },
});

export const { practiceChanged, practiceLoaded, practiceSetupReplaced } = practiceSlice.actions;

export const selectPracticeConfig = (state) => state.practice;
export const selectPracticeSetup = ({ practice, trainer }) => ({ config: practice, trainer });

export const practiceStoredField = defineStoredObject({
  key: 'drafts',
  field: 'practice',
  schema: engineConfigSchema,
  selectValue: selectPracticeConfig,
  createLoadedAction: practiceLoaded,
});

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
