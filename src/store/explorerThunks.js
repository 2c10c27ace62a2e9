import { createPhrase } from '../lib/phrase/phrase';
import { i18n } from '../locales/i18n';
import { selectHasUnsavedWork } from './explorerSelectors';
import {
  draftReplaced,
  draftSaved,
  selectDraft,
  selectTileIndex,
  tileDeleted,
  tileMoved,
  tileRestored,
} from './explorerSlice';
import { phraseLibrary } from './phrasesSlice';
import { toastShown } from './toastsSlice';

/** Makes `phrase` the draft. If that replaces unsaved work, a toast offers to restore it. */
export const openPhrase =
  ({ phrase, name = null, recordId = null }) =>
  (dispatch, getState) => {
    const previousState = getState();
    dispatch(draftReplaced({ ...createPhrase(phrase), name, recordId }));
    if (!selectHasUnsavedWork(previousState)) return;
    const undoAction = draftReplaced(selectDraft(previousState));
    dispatch(toastShown({ message: i18n.t('explorer.toasts.replaced'), undoAction }));
  };

/** Starts a new phrase from samam, with the same tala, nadai and playback settings. */
export const clearDraft = () => (dispatch, getState) => {
  const draft = selectDraft(getState());
  const phrase = createPhrase({ ...draft, items: [], startOffsetPulses: 0, eduppuPulses: 0 });
  dispatch(draftReplaced({ ...phrase, name: null, recordId: null }));
  const undoAction = draftReplaced(draft);
  dispatch(toastShown({ message: i18n.t('explorer.toasts.cleared'), undoAction }));
};

export const deleteTile = (key) => (dispatch, getState) => {
  const index = selectTileIndex(getState(), key);
  if (index < 0) return;
  const undoAction = tileRestored({ tile: selectDraft(getState()).items[index], index });
  dispatch(tileDeleted(key));
  const message = i18n.t('explorer.toasts.tileDeleted', { tileNumber: index + 1 });
  dispatch(toastShown({ message, undoAction }));
};

export const shiftTile = (key, indexDifference) => (dispatch, getState) => {
  dispatch(tileMoved({ key, index: selectTileIndex(getState(), key) + indexDifference }));
};

/** Saves the draft as the phrase `id`, new or existing. */
export const saveDraft = (id, name) => (dispatch, getState) => {
  const record = dispatch(phraseLibrary.saveRecord({ ...selectDraft(getState()), id, name }));
  dispatch(draftSaved(record));
};
