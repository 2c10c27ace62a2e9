import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../lib/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** The payload holds the changed Settings fields. */
    settingsChanged: (settings, { payload }) => Object.assign(settings, payload),
  },
});

export const { settingsChanged } = settingsSlice.actions;
