import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_TRAINER_OPTIONS, trainerOptionsSchema } from '../lib/trainer/trainerOptions';
import { defineStoredObject } from './persistence/defineStoredField';
import { practiceSetupReplaced } from './practiceSlice';

export const trainerSlice = createSlice({
  name: 'trainer',
  initialState: DEFAULT_TRAINER_OPTIONS,
  reducers: {
    trainerOptionChanged(options, { payload: { name, changes } }) {
      Object.assign(options[name], changes);
    },
    /** The payload is the stored set of options. */
    trainerLoaded: (options, { payload }) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(practiceSetupReplaced, (options, { payload }) => payload.trainer),
});

export const { trainerOptionChanged } = trainerSlice.actions;

export const trainerStoredField = defineStoredObject({
  key: 'drafts',
  field: 'trainer',
  schema: trainerOptionsSchema,
  selectValue: (state) => state.trainer,
  createLoadedAction: trainerSlice.actions.trainerLoaded,
});
