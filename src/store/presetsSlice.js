import { engineConfigSchema } from '../lib/engineConfig';
import { namedRecordSchema } from '../lib/namedRecords';
import { trainerOptionsSchema } from '../lib/trainer/trainerOptions';
import { i18n } from '../locales/i18n';
import { createRecordLibrary } from './createRecordLibrary';
import { selectPracticeSetup } from './practiceSlice';
import { replacePracticeSetup } from './replacePracticeSetup';

export const presetLibrary = createRecordLibrary({
  name: 'presets',
  recordSchema: namedRecordSchema.extend({
    config: engineConfigSchema,
    trainer: trainerOptionsSchema,
  }),
});

/** Saves the Practice setup with its Trainer options, and returns the preset. */
export const savePreset = (id, name) => (dispatch, getState) =>
  dispatch(presetLibrary.saveRecord({ id, name, ...selectPracticeSetup(getState()) }));

/** Replaces the Practice setup with `preset`. Undo restores the previous setup. */
export function loadPreset(preset) {
  return replacePracticeSetup(preset, i18n.t('presets.loaded', { name: preset.name }));
}
