import {
  damageFound,
  keyRead,
  keyReadFailed,
  keySizeExceeded,
  keyWriteFailed,
  keyWritten,
  newerVersionFound,
  selectIsKeyWritable,
  selectKeyStatus,
} from './storageSlice';
import { decodeStoredText, encodeStoredText, EntrySizeError } from './storedText';

/** Stores `text` under the first free `<key>.backup.<n>`, unless a backup already holds it. */
async function writeBackup(storage, key, text) {
  for (let number = 1; ; number += 1) {
    const backupKey = `${key}.backup.${number}`;
    const backupText = await storage.getItem(backupKey);
    if (backupText === null) await storage.setItem(backupKey, text);
    if (backupText === null || backupText === text) return;
  }
}

/** Returns the functions that read and write the stored `fields` of one storage `key`. */
export function createKeyPersistor({ key, fields, storage, dispatch, getState }) {
  const fieldNames = fields.map(({ field }) => field);
  /** The state whose values need no write. */
  let persistedState = getState();
  /** Invalid text that is still under `key`, or null. */
  let damagedText = null;
  let isReading = false;
  let isWriting = false;

  function hasFieldChanges(state, previousState) {
    return fields.some(({ selectValue }) => selectValue(state) !== selectValue(previousState));
  }

  function loadText(text) {
    const { format, valuesByField } = decodeStoredText(text, fieldNames);
    if (format === 'newer') {
      dispatch(newerVersionFound({ key }));
      return;
    }

    const hasUnwrittenChanges = hasFieldChanges(getState(), persistedState);
    let isDamaged = format === 'damaged';
    for (const { field, selectValue, resolveValue, createLoadedAction } of fields) {
      if (!(field in valuesByField)) continue;
      const result = resolveValue(valuesByField[field], selectValue(getState()));
      dispatch(createLoadedAction(result.value));
      isDamaged ||= result.isDamaged;
    }
    if (!hasUnwrittenChanges) persistedState = getState();
    if (isDamaged) {
      damagedText = text;
      dispatch(damageFound({ key }));
    }
    dispatch(keyRead({ key }));
  }

  async function writeState(state) {
    if (damagedText !== null) await writeBackup(storage, key, damagedText);
    const entries = fields.map(({ field, selectValue }) => [field, selectValue(state)]);
    await storage.setItem(key, encodeStoredText(Object.fromEntries(entries)));
    persistedState = state;
    damagedText = null;
  }

  /** Writes until storage holds the latest values, with one write in flight. */
  async function writeChanges() {
    if (isWriting || !selectIsKeyWritable(getState(), key)) return;
    isWriting = true;
    try {
      while (damagedText !== null || hasFieldChanges(getState(), persistedState)) {
        await writeState(getState());
      }
      dispatch(keyWritten({ key }));
    } catch (error) {
      const createFailure = error instanceof EntrySizeError ? keySizeExceeded : keyWriteFailed;
      dispatch(createFailure({ key, reason: error.message }));
    }
    isWriting = false;
  }

  /** Loads the stored values, then writes any change made before the read ended. */
  async function readKey() {
    if (isReading) return;
    isReading = true;
    try {
      loadText(await storage.getItem(key));
    } catch (error) {
      dispatch(keyReadFailed({ key, reason: error.message }));
    }
    isReading = false;
    writeChanges();
  }

  function retryFailure() {
    return selectKeyStatus(getState(), key) === 'readFailed' ? readKey() : writeChanges();
  }

  return { hasFieldChanges, readKey, retryFailure, writeChanges };
}
