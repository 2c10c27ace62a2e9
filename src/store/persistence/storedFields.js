import { explorerStoredField } from '../explorerSlice';
import { phraseLibrary } from '../phrasesSlice';
import { practiceStoredField } from '../practiceSlice';
import { presetLibrary } from '../presetsSlice';
import { progressStoredField } from '../progressSlice';
import { settingsStoredField } from '../settingsSlice';
import { trainerStoredField } from '../trainerSlice';

/** Everything that survives a relaunch. docs/stored-data.md gives the formats. */
export const STORED_FIELDS = [
  presetLibrary.storedField,
  phraseLibrary.storedField,
  progressStoredField,
  settingsStoredField,
  practiceStoredField,
  trainerStoredField,
  explorerStoredField,
];
