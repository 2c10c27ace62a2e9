import { createSlice, original } from '@reduxjs/toolkit';
import { z } from 'zod';
import { createPhrase, hasRoomForTiles, phraseSchema, updatePhrase } from '../lib/phrase/phrase';
import { defineStoredObject } from './persistence/defineStoredField';

const MAX_UNDO_COUNT = 100;

/** A phrase with its `name`, if it has one, and the `recordId` of the saved phrase that it came from. */
const draftSchema = phraseSchema.extend({
  name: z.string().nullable(),
  recordId: z.string().nullable(),
});

/** Gives each new tile a `key` that no other tile has had. Reading a stored tile drops its key. */
function setDraft(explorer, draft) {
  const assignKey = (tile) => (tile.key ? tile : { ...tile, key: explorer.nextTileKey++ });
  const hasNewTiles = draft.items.some((tile) => !tile.key);
  explorer.draft = hasNewTiles ? { ...draft, items: draft.items.map(assignKey) } : draft;
}

function commitDraft(explorer, draft, undoFields) {
  explorer.undoStack = [...original(explorer).undoStack, undoFields].slice(-MAX_UNDO_COUNT);
  setDraft(explorer, draft);
}

/** Undoing an edit leaves the tempo, and the link to a phrase saved since, as they are. */
function editDraft(explorer, changes) {
  const { draft } = original(explorer);
  if (Object.entries(changes).every(([field, value]) => draft[field] === value)) return;
  const { tempoBpm, name, recordId, ...undoFields } = draft;
  commitDraft(explorer, updatePhrase(draft, changes), undoFields);
}

function undoLastEdit(explorer) {
  const { draft, undoStack } = original(explorer);
  explorer.draft = { ...draft, ...undoStack.at(-1) };
  explorer.undoStack = undoStack.slice(0, -1);
}

function getItems(explorer) {
  return original(explorer).draft.items;
}

function insertTiles(items, index, tiles) {
  return [...items.slice(0, index), ...tiles, ...items.slice(index)];
}

export const explorerSlice = createSlice({
  name: 'explorer',
  initialState: {
    draft: { ...createPhrase(), name: null, recordId: null },
    nextTileKey: 1,
    /** The draft fields that each undo restores, oldest first. */
    undoStack: [],
    /** The tihai that the `tihaiPreview` source plays. */
    previewedTihai: null,
    /** The import screen's text, kept here so that leaving the screen does not lose it. */
    importText: '',
  },
  reducers: {
    draftLoaded(explorer, { payload: draft }) {
      setDraft(explorer, draft);
    },
    draftReplaced(explorer, { payload: draft }) {
      commitDraft(explorer, draft, original(explorer).draft);
    },
    /** The payload holds the changed phrase fields. */
    draftEdited: (explorer, { payload }) => editDraft(explorer, payload),
    draftSaved(explorer, { payload: record }) {
      explorer.draft.name = record.name;
      explorer.draft.recordId = record.id;
    },
    draftTempoChanged(explorer, { payload: tempoBpm }) {
      explorer.draft.tempoBpm = tempoBpm;
    },
    editUndone: undoLastEdit,
    /** Inserts copies of `tiles` at `index`, by default the end. Does nothing if they do not all fit. */
    tilesInserted(explorer, { payload: { tiles, index = getItems(explorer).length } }) {
      if (!hasRoomForTiles(explorer.draft, tiles.length)) return;
      const copies = tiles.map(({ key, ...tile }) => tile);
      editDraft(explorer, { items: insertTiles(getItems(explorer), index, copies) });
    },
    tileChanged(explorer, { payload: { key, tile } }) {
      const items = getItems(explorer).map((item) => (item.key === key ? { ...tile, key } : item));
      editDraft(explorer, { items });
    },
    tileMoved(explorer, { payload: { key, index } }) {
      const items = getItems(explorer);
      if (!items[index] || items[index].key === key) return;
      const movedTiles = items.filter((tile) => tile.key === key);
      const otherTiles = items.filter((tile) => tile.key !== key);
      editDraft(explorer, { items: insertTiles(otherTiles, index, movedTiles) });
    },
    tileDeleted(explorer, { payload: key }) {
      editDraft(explorer, { items: getItems(explorer).filter((tile) => tile.key !== key) });
    },
    /** Does nothing if `editUndone` has already restored `tile`. */
    tileRestored(explorer, { payload: { tile, index } }) {
      const items = getItems(explorer);
      const isDeletedTile = ({ key }) => key === tile.key;
      if (items.some(isDeletedTile) || !hasRoomForTiles({ items }, 1)) return;
      // Deleting a nadai change rounds the eduppu, which inserting the tile would not reverse.
      if (explorer.undoStack.at(-1)?.items.some(isDeletedTile)) undoLastEdit(explorer);
      else editDraft(explorer, { items: insertTiles(items, index, [tile]) });
    },
    tihaiPreviewed(explorer, { payload: tihai }) {
      explorer.previewedTihai = tihai;
    },
    importTextChanged(explorer, { payload: text }) {
      explorer.importText = text;
    },
  },
});

export const {
  draftEdited,
  draftReplaced,
  draftSaved,
  draftTempoChanged,
  editUndone,
  importTextChanged,
  tihaiPreviewed,
  tileChanged,
  tileDeleted,
  tileMoved,
  tileRestored,
  tilesInserted,
} = explorerSlice.actions;

export const selectDraft = (state) => state.explorer.draft;
export const selectIsDraftEmpty = (state) => selectDraft(state).items.length === 0;
export const selectTileIndex = (state, key) =>
  selectDraft(state).items.findIndex((tile) => tile.key === key);

export const explorerStoredField = defineStoredObject({
  key: 'drafts',
  field: 'explorer',
  schema: draftSchema,
  selectValue: selectDraft,
  createLoadedAction: explorerSlice.actions.draftLoaded,
});
