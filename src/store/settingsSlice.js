import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, RESUMABLE_ROUTE_NAMES, settingsSchema } from '../lib/settings';
import { defineStoredObject } from './persistence/defineStoredField';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** The payload holds the changed Settings fields. */
    settingsChanged: (settings, { payload }) => Object.assign(settings, payload),
    screenOpened(settings, { payload: routeName }) {
      if (RESUMABLE_ROUTE_NAMES.includes(routeName)) settings.lastScreen = routeName;
    },
  },
});

export const { screenOpened, settingsChanged } = settingsSlice.actions;

export const settingsStoredField = defineStoredObject({
  key: 'settings',
  field: 'values',
  schema: settingsSchema,
  selectValue: (state) => state.settings,
  createLoadedAction: settingsChanged,
});
