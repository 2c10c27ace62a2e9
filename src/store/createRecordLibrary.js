import { createSlice } from '@reduxjs/toolkit';
import { findRecord, mergeRecords, removeRecord, upsertRecord } from '../lib/namedRecords';
import { normalizeName } from '../lib/names';
import { parseWithSchema } from '../lib/validation';
import { i18n } from '../locales/i18n';
import { defineStoredList } from './persistence/defineStoredField';
import { selectIsKeyWritable } from './persistence/storageSlice';
import { toastShown } from './toastsSlice';

/**
 * Returns the slice, stored field, selector and thunks of a list of named records, newest first.
 * `name` is both its state property and its storage key; `recordSchema` extends namedRecordSchema.
 */
export function createRecordLibrary({ name: key, recordSchema }) {
  const slice = createSlice({
    name: key,
    initialState: [],
    reducers: {
      recordsLoaded: (records, { payload }) => payload,
      recordSaved: (records, { payload: record }) => upsertRecord(records, record),
      recordDeleted: (records, { payload: id }) => removeRecord(records, id),
    },
  });
  const { recordDeleted, recordSaved, recordsLoaded } = slice.actions;

  const selectRecords = (state) => state[key];
  const selectRecord = (state, id) => findRecord(selectRecords(state), id);

  const storedField = defineStoredList({
    key,
    recordSchema,
    selectValue: selectRecords,
    createLoadedAction: recordsLoaded,
    mergeValues: mergeRecords,
  });

  /**
   * Adds a record, or replaces the one with `fields.id`, and returns it as stored. Throws for
   * `fields` that the next launch would reject.
   */
  const saveRecord = (fields) => (dispatch, getState) => {
    const updatedAt = new Date().toISOString();
    const createdAt = selectRecord(getState(), fields.id)?.createdAt ?? updatedAt;
    dispatch(recordSaved(parseWithSchema(recordSchema, { ...fields, createdAt, updatedAt })));

    const record = selectRecord(getState(), fields.id);
    const message = selectIsKeyWritable(getState(), key)
      ? i18n.t('storage.records.saved', { name: record.name })
      : i18n.t('storage.writeFailed.toast');
    dispatch(toastShown({ message }));
    return record;
  };

  const renameRecord = (id, name) => (dispatch, getState) => {
    const record = selectRecord(getState(), id);
    if (normalizeName(name) !== record.name) dispatch(saveRecord({ ...record, name }));
  };

  const duplicateRecord = (id, duplicateId) => (dispatch, getState) =>
    dispatch(saveRecord({ ...selectRecord(getState(), id), id: duplicateId }));

  const deleteRecord = (id) => (dispatch, getState) => {
    const record = selectRecord(getState(), id);
    if (!record) return;
    dispatch(recordDeleted(id));
    const message = i18n.t('storage.records.deleted', { name: record.name });
    dispatch(toastShown({ message, undoAction: recordSaved(record) }));
  };

  return {
    slice,
    storedField,
    selectRecords,
    saveRecord,
    renameRecord,
    duplicateRecord,
    deleteRecord,
  };
}
