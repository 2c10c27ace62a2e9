import { listIntegers } from '../src/lib/numbers';
import { DEFAULT_TRAINER_OPTIONS } from '../src/lib/trainer/trainerOptions';
import { createConfig } from './createConfig';

/** Returns the valid preset "Preset <number>". A higher `number` is an older preset. */
export function createPreset(number, overrides) {
  const timestamp = new Date(Date.UTC(2025, 2, 14, 12, 0, -number)).toISOString();
  return {
    id: `id-${number}`,
    name: `Preset ${number}`,
    createdAt: timestamp,
    updatedAt: timestamp,
    config: createConfig(),
    trainer: DEFAULT_TRAINER_OPTIONS,
    ...overrides,
  };
}

/** Returns "Preset 1" to "Preset <count>", in list order. */
export function createPresets(count) {
  return listIntegers(1, count + 1).map((number) => createPreset(number));
}

/** Returns the text under which a list of `records` is stored. */
export function encodeRecords(records) {
  return JSON.stringify({ schemaVersion: 1, records });
}
