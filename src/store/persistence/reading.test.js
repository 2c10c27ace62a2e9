import fc from 'fast-check';
import { createConfig } from '../../../test/createConfig';
import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createPreset, createPresets, encodeRecords } from '../../../test/createPreset';
import { createTestStore, waitForPendingPromises } from '../../../test/createTestStore';
import { DEFAULT_SETTINGS } from '../../lib/settings';
import { DEFAULT_TRAINER_OPTIONS } from '../../lib/trainer/trainerOptions';
import { savePreset } from '../presetsSlice';
import { settingsChanged } from '../settingsSlice';
import { storageRetryRequested } from './startPersistence';
import { selectIsLaunchReadDone, selectStorageProblem } from './storageSlice';
import { STORED_FIELDS } from './storedFields';

function launchWithTexts(textsByKey) {
  return createTestStore({ storage: createMemoryStorage(textsByKey) });
}

async function launchWithFailedRead(textsByKey) {
  const storage = createMemoryStorage(textsByKey);
  storage.setReadsFailing(true);
  const app = await createTestStore({ storage });
  storage.setReadsFailing(false);
  return app;
}

async function dispatchAndWait(store, action) {
  store.dispatch(action);
  await waitForPendingPromises();
}

function encodeSettings(overrides) {
  return JSON.stringify({ schemaVersion: 1, values: { ...DEFAULT_SETTINGS, ...overrides } });
}

const listNames = (store) => store.getState().presets.map((preset) => preset.name);
const getProblem = (store) => selectStorageProblem(store.getState());

describe('a launch', () => {
  test('writes nothing when the stored data is valid or absent', async () => {
    const { storage } = await launchWithTexts({
      presets: encodeRecords(createPresets(2)),
      settings: encodeSettings({ clickVol: 5 }),
    });

    expect(storage.writtenKeys).toEqual([]);
  });

  test('is not done, and writes nothing, while a read is pending', async () => {
    const storage = { ...createMemoryStorage(), getItem: () => new Promise(() => {}) };
    const { store } = await createTestStore({ storage });

    await dispatchAndWait(store, savePreset('new', 'New'));

    expect(selectIsLaunchReadDone(store.getState())).toBe(false);
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('50 presets stored with the last byte missing', () => {
  const truncatedText = encodeRecords(createPresets(50)).slice(0, -1);

  test('are reported to the user', async () => {
    const { store } = await launchWithTexts({ presets: truncatedText });

    expect(getProblem(store)).toEqual({ type: 'damaged', keys: ['presets'] });
  });

  test('are in the backup key after a save', async () => {
    const { store, storage } = await launchWithTexts({ presets: truncatedText });

    await dispatchAndWait(store, savePreset('new', 'New'));

    expect(storage.entries.get('presets.backup.1')).toBe(truncatedText);
  });

  test('do not replace an earlier backup', async () => {
    const { storage } = await launchWithTexts({ presets: truncatedText, 'presets.backup.1': '{' });

    expect(storage.entries.get('presets.backup.1')).toBe('{');
    expect(storage.entries.get('presets.backup.2')).toBe(truncatedText);
  });

  test('are not overwritten while the backup cannot be written', async () => {
    const storage = createMemoryStorage({ presets: truncatedText });
    storage.setWritesFailing(true);
    const { store } = await createTestStore({ storage });

    await dispatchAndWait(store, savePreset('new', 'New'));

    expect(storage.writtenKeys).toEqual(['presets.backup.1', 'presets.backup.1']);
  });

  test('are not reported again at the next launch', async () => {
    const { storage } = await launchWithTexts({ presets: truncatedText });

    const { store } = await createTestStore({ storage });

    expect(getProblem(store)).toBeNull();
  });
});

describe('invalid data', () => {
  test.each([
    '',
    'null',
    '[]',
    '"text"',
    '{"records":[]}',
    '{"schemaVersion":1,"records":null}',
    '{"schemaVersion":1,"records":{"0":1}}',
    '{"schemaVersion":1,"items":[1]}',
  ])('such as %j starts empty and is backed up', async (text) => {
    const { store, storage } = await launchWithTexts({ presets: text });

    expect(store.getState().presets).toEqual([]);
    expect(storage.entries.get('presets.backup.1')).toBe(text);
  });

  test.each([
    ['nadai 0', createPreset(2, { config: createConfig({ nadai: 0 }) })],
    ['an invalid date', createPreset(2, { updatedAt: '2025-02-31T00:00:00.000Z' })],
    ['a repeated id', createPreset(2, { id: 'id-1' })],
    ['the value null', null],
  ])('in one record, with %s, leaves the other records', async (description, record) => {
    const presets = encodeRecords([createPreset(1), record, createPreset(3)]);

    const { store } = await launchWithTexts({ presets });

    expect(listNames(store)).toEqual(['Preset 1', 'Preset 3']);
  });

  test('in one setting resets only that setting', async () => {
    const settings = encodeSettings({ voiceVol: 900, dronePitch: 'G' });

    const { store } = await launchWithTexts({ settings });

    expect(store.getState().settings).toMatchObject({ voiceVol: 85, dronePitch: 'G' });
  });

  test('in one draft leaves the other drafts', async () => {
    const practice = createConfig({ nadai: 5 });
    const drafts = JSON.stringify({ schemaVersion: 1, practice, trainer: null });

    const { store } = await launchWithTexts({ drafts });

    expect(store.getState()).toMatchObject({ practice, trainer: DEFAULT_TRAINER_OPTIONS });
  });

  test.each(STORED_FIELDS)('of any JSON shape in $key.$field gives the defaults', async (field) => {
    const { store } = await createTestStore();
    const defaultValue = field.selectValue(store.getState());

    fc.assert(
      fc.property(fc.jsonValue(), (storedValue) => {
        expect(field.resolveValue(storedValue, defaultValue).value).toEqual(defaultValue);
      }),
      { seed: 1 },
    );
  });
});

describe('a newer schemaVersion', () => {
  const newerText = '{"schemaVersion":2,"folders":[]}';

  test('is reported to the user', async () => {
    const { store } = await launchWithTexts({ presets: newerText });

    expect(getProblem(store)).toEqual({ type: 'newerVersion', keys: ['presets'] });
  });

  test('is not overwritten by a save or Retry, while other keys are written', async () => {
    const { store, storage } = await launchWithTexts({ presets: newerText });

    await dispatchAndWait(store, savePreset('new', 'New'));
    await dispatchAndWait(store, settingsChanged({ clickVol: 5 }));
    await dispatchAndWait(store, storageRetryRequested());

    expect(storage.writtenKeys).toEqual(['settings']);
  });
});

describe('after a failed read', () => {
  const presets = encodeRecords(createPresets(2));

  test('a save and a relaunch leave every earlier preset', async () => {
    const { store, storage } = await launchWithFailedRead({ presets });
    await dispatchAndWait(store, savePreset('new', 'New'));

    const { store: relaunchedStore } = await createTestStore({ storage });

    expect(relaunchedStore.getState().presets).toEqual(createPresets(2));
  });

  test('a save is not announced as saved', async () => {
    const { store } = await launchWithFailedRead({ presets });

    store.dispatch(savePreset('new', 'New'));

    expect(store.getState().toasts).toMatchObject([{ message: 'Could not save to this phone' }]);
  });

  test('Retry stores the earlier and the new presets together', async () => {
    const { store, storage } = await launchWithFailedRead({ presets });
    store.dispatch(savePreset('new', 'Preset 1'));

    await dispatchAndWait(store, storageRetryRequested());

    const { store: relaunchedStore } = await createTestStore({ storage });
    expect(listNames(relaunchedStore)).toEqual(['Preset 1 (2)', 'Preset 1', 'Preset 2']);
  });

  test('Retry prefers the stored settings', async () => {
    const { store } = await launchWithFailedRead({ settings: encodeSettings({ clickVol: 5 }) });
    store.dispatch(settingsChanged({ clickVol: 99 }));

    await dispatchAndWait(store, storageRetryRequested());

    expect(store.getState().settings.clickVol).toBe(5);
  });

  test('Retry clears the problem', async () => {
    const { store } = await launchWithFailedRead({ presets });

    await dispatchAndWait(store, storageRetryRequested());

    expect(getProblem(store)).toBeNull();
  });

  test('a Retry that fails too says so', async () => {
    const { store, storage } = await launchWithFailedRead({ presets });
    storage.setReadsFailing(true);

    await dispatchAndWait(store, storageRetryRequested());

    expect(store.getState().toasts).toMatchObject([
      { message: 'Still could not open your saved work' },
    ]);
  });
});
