import { engineConfigSchema } from '../../lib/engineConfig';
import { trainerOptionsSchema } from '../../lib/trainer/trainerOptions';
import { explorerStoredField } from '../explorerSlice';
import { phraseLibrary } from '../phrasesSlice';
import { practiceLoaded, selectPracticeConfig } from '../practiceSlice';
import { presetLibrary } from '../presetsSlice';
import { progressStoredField } from '../progressSlice';
import { settingsStoredField } from '../settingsSlice';
import { trainerLoaded } from '../trainerSlice';
import { defineStoredObject } from './defineStoredField';

const practiceStoredField = defineStoredObject({
  key: 'drafts',
  field: 'practice',
  schema: engineConfigSchema,
  selectValue: selectPracticeConfig,
  createLoadedAction: practiceLoaded,
});

const trainerStoredField = defineStoredObject({
  key: 'drafts',
  field: 'trainer',
  schema: trainerOptionsSchema,
  selectValue: (state) => state.trainer,
  createLoadedAction: trainerLoaded,
});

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
