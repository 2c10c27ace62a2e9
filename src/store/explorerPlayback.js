import { createSelector } from '@reduxjs/toolkit';
import { buildPhraseSequence } from '../lib/phrase/phraseSequence';
import { createTihaiPreview } from '../lib/phrase/tihais';
import { createRestTile } from '../lib/phrase/tiles';
import { createTransport } from '../lib/sequence';
import { selectDraftRhythm } from './explorerSelectors';
import { draftReplaced, selectDraft, selectIsDraftEmpty } from './explorerSlice';
import { isActiveStatus, playbackStopped, selectPlaybackStatus } from './playbackSlice';

/** The engine rejects a sequence without steps, so an empty draft is one rest. */
export const selectDraftSequence = createSelector([selectDraftRhythm], (phrase) =>
  buildPhraseSequence(phrase.items.length > 0 ? phrase : { ...phrase, items: [createRestTile(1)] }),
);

const selectTihaiSequence = createSelector(
  [selectDraftRhythm, (state) => state.explorer.previewedTihai],
  (phrase, tihai) => buildPhraseSequence(createTihaiPreview(phrase, tihai)),
);

const selectTransport = createSelector([(state) => selectDraft(state).tempoBpm], createTransport);

function createConfigSelector(selectSequence) {
  return (state) => {
    const { sound, droneOn } = selectDraft(state);
    return { sequence: selectSequence(state), transport: selectTransport(state), sound, droneOn };
  };
}

export const selectExplorerPlaybackConfig = createConfigSelector(selectDraftSequence);
export const selectTihaiPlaybackConfig = createConfigSelector(selectTihaiSequence);

/** Stops the Explorer when its phrase is emptied or replaced, so that none starts part-way through. */
export const explorerStopListener = {
  predicate: (action, state) =>
    isActiveStatus(selectPlaybackStatus(state, 'explorer')) &&
    (draftReplaced.match(action) || selectIsDraftEmpty(state)),
  effect(action, { dispatch }) {
    dispatch(playbackStopped());
  },
};
