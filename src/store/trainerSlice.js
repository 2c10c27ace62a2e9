import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_TRAINER_OPTIONS } from '../lib/trainer/trainerOptions';

export const trainerSlice = createSlice({
  name: 'trainer',
  initialState: DEFAULT_TRAINER_OPTIONS,
  reducers: {
    trainerOptionChanged(options, { payload: { name, changes } }) {
      Object.assign(options[name], changes);
    },
    /** The payload is the whole set of options, from a preset or storage. */
    trainerLoaded: (options, { payload }) => payload,
  },
});

export const { trainerLoaded, trainerOptionChanged } = trainerSlice.actions;
