import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { findRecord } from '../lib/namedRecords';
import { formatPhraseText } from '../lib/phrase/text/phraseText';
import { selectDraft, selectIsDraftEmpty } from './explorerSlice';
import { phraseLibrary } from './phrasesSlice';

/** The fields of the draft that decide what falls on each pulse. A tempo change keeps its identity. */
export const selectDraftRhythm = createSelector(
  [selectDraft],
  ({ tempoBpm, sound, droneOn, name, recordId, ...rhythm }) => rhythm,
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Returns the saved phrase that the draft came from, unless that has been deleted. */
export const selectDraftRecord = createSelector(
  [phraseLibrary.selectRecords, (state) => selectDraft(state).recordId],
  findRecord,
);

export function selectDraftName(state) {
  return (selectDraftRecord(state) ?? selectDraft(state)).name;
}

export function selectHasUnsavedWork(state) {
  if (selectIsDraftEmpty(state)) return false;
  const record = selectDraftRecord(state);
  return !record || formatPhraseText(record) !== formatPhraseText(selectDraft(state));
}
