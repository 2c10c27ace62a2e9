import { listIntegers } from '../../src/lib/numbers';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';
import { DEFAULT_TRAINER_OPTIONS } from '../../src/lib/trainer/trainerOptions';
import { createConfig } from '../createConfig';
import { createPreset } from '../createPreset';
import { createPhraseFromText } from '../phrases';

// Each function returns one storage key with its value.

const TIMESTAMP = '2026-03-14T12:00:00.000Z';

export const LONG_NAME = 'Misra Chapu korvai for the spring season';

export function storeSettings(overrides) {
  return { settings: { schemaVersion: 1, values: { ...DEFAULT_SETTINGS, ...overrides } } };
}

/** `trainer` turns on the options that it names, with the given fields. */
export function storePractice(config, trainer = {}) {
  const enabledOptions = Object.entries(trainer).map(([name, fields]) => [
    name,
    { ...DEFAULT_TRAINER_OPTIONS[name], isOn: true, ...fields },
  ]);
  return {
    drafts: {
      schemaVersion: 1,
      practice: createConfig(config),
      trainer: { ...DEFAULT_TRAINER_OPTIONS, ...Object.fromEntries(enabledOptions) },
    },
  };
}

export function storeDraft(text) {
  return {
    drafts: {
      schemaVersion: 1,
      explorer: { ...createPhraseFromText(text), name: null, recordId: null },
    },
  };
}

export function storePhrases() {
  const textsByName = {
    'Three fives': '5 | (1) | 5 | (1) | 5',
    [LONG_NAME]: 'Tala: Misra Chapu\n8 | tam , | 8 | tam , | 8',
    'முதல் கோர்வை': '5 | (1) | 4 | (1) | 3 | (1) | 5 | (1) | 5 | (1) | 5',
  };
  const records = Object.entries(textsByName).map(([name, text], index) => ({
    ...createPhraseFromText(text),
    id: `phrase-${index}`,
    name,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  }));
  return { phrases: { schemaVersion: 1, records } };
}

export function storePresets() {
  const configsByName = {
    'Misra 7': { talaId: 'misraChapu', nadai: 7, phraseLength: 7, tempoBpm: 84 },
    [LONG_NAME]: { talaId: 'sankirnaDhruva', kalai: 2, speed: 'second', tempoBpm: 240 },
    'காலைப் பயிற்சி': { talaId: 'rupakam', nadai: 3, phraseLength: 3 },
    'Fives across four': { phraseLength: 5, phraseMode: 'continuous', sound: 'tabla' },
  };
  const records = Object.entries(configsByName).map(([name, config], index) =>
    createPreset(index, { name, config: createConfig(config) }),
  );
  return { presets: { schemaVersion: 1, records } };
}

export function storeProgress(doneCount) {
  const records = listIntegers(1, doneCount + 1).map((lessonId) => ({
    lessonId,
    done: true,
    lastOpenedAt: TIMESTAMP,
  }));
  return { progress: { schemaVersion: 1, records } };
}
