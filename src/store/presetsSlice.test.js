import fc from 'fast-check';
import { createConfig } from '../../test/createConfig';
import { createMemoryStorage } from '../../test/createMemoryStorage';
import { createPreset, createPresets, encodeRecords } from '../../test/createPreset';
import { createTestStore } from '../../test/createTestStore';
import { practiceChanged } from './practiceSlice';
import { loadPreset, presetLibrary, savePreset } from './presetsSlice';
import { isUndoable, undoToast } from './toastsSlice';
import { trainerOptionChanged } from './trainerSlice';

const { deleteRecord, duplicateRecord, renameRecord } = presetLibrary;

async function createStoreWithPresets(presets) {
  const storage = createMemoryStorage({ presets: encodeRecords(presets) });
  return (await createTestStore({ storage })).store;
}

const listNames = (store) => store.getState().presets.map((preset) => preset.name);

function listUndoToastIds(store) {
  const { toasts } = store.getState();
  return toasts.filter(isUndoable).map((toast) => toast.id);
}

describe('saving', () => {
  test('stores the Practice setup and the Trainer options', async () => {
    const store = await createStoreWithPresets([]);
    store.dispatch(practiceChanged({ nadai: 7 }));
    store.dispatch(trainerOptionChanged({ name: 'timer', changes: { isOn: true, minutes: 20 } }));

    const preset = store.dispatch(savePreset('new', ' Misra 7 '));

    expect(preset).toMatchObject({
      name: 'Misra 7',
      config: { nadai: 7 },
      trainer: { timer: { isOn: true, minutes: 20 } },
    });
  });

  test('lists the new preset first, under a unique name', async () => {
    const store = await createStoreWithPresets(createPresets(2));

    store.dispatch(savePreset('new', 'Preset 2'));

    expect(listNames(store)).toEqual(['Preset 2 (2)', 'Preset 1', 'Preset 2']);
  });

  test('refuses a blank name', async () => {
    const store = await createStoreWithPresets([]);

    expect(() => store.dispatch(savePreset('new', '  '))).toThrow('name is "  "');
  });

  test('quotes a name that looks like a translation placeholder as typed', async () => {
    const store = await createStoreWithPresets([]);

    store.dispatch(savePreset('new', '{{name}} $t(common.save) $& <b>'));

    expect(store.getState().toasts[0].message).toBe('Saved “{{name}} $t(common.save) $& <b>”');
  });
});

describe('loading', () => {
  const preset = createPreset(1, { config: createConfig({ talaId: 'rupakam', tempoBpm: 96 }) });

  test('replaces the Practice setup and the Trainer options', async () => {
    const store = await createStoreWithPresets([preset]);
    store.dispatch(trainerOptionChanged({ name: 'countIn', changes: { isOn: true } }));

    store.dispatch(loadPreset(preset));

    expect(store.getState()).toMatchObject({
      practice: { talaId: 'rupakam', tempoBpm: 96 },
      trainer: { countIn: { isOn: false } },
    });
  });

  test('can be undone', async () => {
    const store = await createStoreWithPresets([preset]);
    store.dispatch(practiceChanged({ tempoBpm: 133 }));
    store.dispatch(loadPreset(preset));

    store.dispatch(undoToast(listUndoToastIds(store)[0]));

    expect(store.getState().practice).toEqual(createConfig({ tempoBpm: 133 }));
  });
});

describe('renaming', () => {
  test("keeps the preset's position", async () => {
    const store = await createStoreWithPresets(createPresets(3));

    store.dispatch(renameRecord('id-2', 'Slow'));

    expect(listNames(store)).toEqual(['Preset 1', 'Slow', 'Preset 3']);
  });

  test("numbers another preset's name", async () => {
    const store = await createStoreWithPresets(createPresets(2));

    store.dispatch(renameRecord('id-2', 'Preset 1'));

    expect(listNames(store)).toEqual(['Preset 1', 'Preset 1 (2)']);
  });

  test('changes nothing for the same name', async () => {
    const store = await createStoreWithPresets(createPresets(1));

    store.dispatch(renameRecord('id-1', 'Preset 1 '));

    expect(store.getState().presets).toEqual(createPresets(1));
  });
});

test('duplicating copies the setup under a new id and a numbered name', async () => {
  const config = createConfig({ nadai: 9 });
  const store = await createStoreWithPresets([createPreset(1, { config })]);

  store.dispatch(duplicateRecord('id-1', 'copy'));

  expect(store.getState().presets).toMatchObject([
    { id: 'copy', name: 'Preset 1 (2)', config },
    { id: 'id-1', name: 'Preset 1', config },
  ]);
});

describe('deleting', () => {
  test('removes only that preset', async () => {
    const store = await createStoreWithPresets(createPresets(3));

    store.dispatch(deleteRecord('id-2'));

    expect(listNames(store)).toEqual(['Preset 1', 'Preset 3']);
  });

  test('is undone with ids, dates and positions, in any order of deletions and undos', async () => {
    const presets = createPresets(5);
    const store = await createStoreWithPresets(presets);
    const shuffleThree = (values) => fc.shuffledSubarray(values, { minLength: 3, maxLength: 3 });

    fc.assert(
      fc.property(shuffleThree(presets), shuffleThree([0, 1, 2]), (deletedPresets, undoOrder) => {
        deletedPresets.forEach(({ id }) => store.dispatch(deleteRecord(id)));
        const toastIds = listUndoToastIds(store);
        undoOrder.forEach((index) => store.dispatch(undoToast(toastIds[index])));

        expect(store.getState().presets).toEqual(presets);
      }),
      { seed: 1 },
    );
  });

  test('is undone under a numbered name when a new preset took the name', async () => {
    const store = await createStoreWithPresets([createPreset(1, { name: 'A' })]);
    store.dispatch(deleteRecord('id-1'));
    store.dispatch(savePreset('new', 'A'));

    store.dispatch(undoToast(listUndoToastIds(store)[0]));

    expect(store.getState().presets).toMatchObject([
      { id: 'new', name: 'A' },
      { id: 'id-1', name: 'A (2)' },
    ]);
  });
});
