import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createPresets, encodeRecords } from '../../../test/createPreset';
import { createTestStore, waitForPendingPromises } from '../../../test/createTestStore';
import { listIntegers } from '../../lib/numbers';
import { practiceChanged } from '../practiceSlice';
import { savePreset } from '../presetsSlice';
import { settingsChanged } from '../settingsSlice';
import { trainerOptionChanged } from '../trainerSlice';
import { storageRetryRequested } from './startPersistence';
import { selectStorageProblem } from './storageSlice';

async function readStateAfterRelaunch(storage) {
  await waitForPendingPromises();
  const { store } = await createTestStore({ storage });
  return store.getState();
}

test.each([
  ['a preset', savePreset('new', 'Misra 7'), { presets: [{ name: 'Misra 7' }] }],
  ['a setting', settingsChanged({ language: 'ta' }), { settings: { language: 'ta' } }],
  ['the Practice setup', practiceChanged({ nadai: 7 }), { practice: { nadai: 7 } }],
  [
    'a Trainer option',
    trainerOptionChanged({ name: 'countIn', changes: { isOn: true } }),
    { trainer: { countIn: { isOn: true } } },
  ],
])('%s survives a relaunch', async (description, action, expectedState) => {
  const { store, storage } = await createTestStore();

  store.dispatch(action);

  expect(await readStateAfterRelaunch(storage)).toMatchObject(expectedState);
});

test('a change starts the write of its own key at once', async () => {
  const { store, storage } = await createTestStore();

  store.dispatch(settingsChanged({ clickVol: 5 }));

  expect(storage.writtenKeys).toEqual(['settings']);
});

test('100 changes during one write cause one more write, of the latest value', async () => {
  const { store, storage } = await createTestStore();

  listIntegers(0, 101).forEach((clickVol) => store.dispatch(settingsChanged({ clickVol })));

  expect(await readStateAfterRelaunch(storage)).toMatchObject({ settings: { clickVol: 100 } });
  expect(storage.writtenKeys).toEqual(['settings', 'settings']);
});

test('a value too large for Android to read back is not written', async () => {
  const storage = createMemoryStorage({ presets: encodeRecords(createPresets(4000)) });
  const { store } = await createTestStore({ storage });

  store.dispatch(savePreset('new', 'New'));
  await waitForPendingPromises();

  expect(selectStorageProblem(store.getState()).type).toBe('sizeExceeded');
  expect(storage.writtenKeys).toEqual([]);
});

describe('a failed write', () => {
  async function savePresetWithFailedWrite() {
    const { store, storage } = await createTestStore();
    storage.setWritesFailing(true);
    store.dispatch(savePreset('new', 'Misra 7'));
    await waitForPendingPromises();
    storage.setWritesFailing(false);
    return { store, storage };
  }

  test('keeps the state', async () => {
    const { store } = await savePresetWithFailedWrite();

    expect(store.getState().presets).toMatchObject([{ name: 'Misra 7' }]);
  });

  test('shows its toast in place of "Saved"', async () => {
    const { store } = await savePresetWithFailedWrite();

    expect(store.getState().toasts).toMatchObject([{ message: 'Could not save to this phone' }]);
  });

  test('stays reported, and is not repeated, when another key is written', async () => {
    const { store, storage } = await savePresetWithFailedWrite();

    store.dispatch(settingsChanged({ clickVol: 5 }));
    await waitForPendingPromises();

    expect(storage.writtenKeys).toEqual(['presets', 'settings']);
    expect(selectStorageProblem(store.getState())).toEqual({
      type: 'writeFailed',
      keys: ['presets'],
    });
  });

  test('is stored by Retry', async () => {
    const { store, storage } = await savePresetWithFailedWrite();

    store.dispatch(storageRetryRequested());

    expect(await readStateAfterRelaunch(storage)).toMatchObject({ presets: [{ name: 'Misra 7' }] });
  });

  test('has its toast replaced when Retry succeeds', async () => {
    const { store } = await savePresetWithFailedWrite();

    store.dispatch(storageRetryRequested());
    await waitForPendingPromises();

    expect(store.getState().toasts).toMatchObject([{ message: 'Everything is saved' }]);
  });

  test('is no longer reported once a later write of its key succeeds', async () => {
    const { store } = await savePresetWithFailedWrite();

    store.dispatch(savePreset('other', 'Other'));
    await waitForPendingPromises();

    expect(selectStorageProblem(store.getState())).toBeNull();
  });
});
