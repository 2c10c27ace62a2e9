import { createTestStore, waitForPendingPromises } from '../../test/createTestStore';
import { createPhraseFromText } from '../../test/phrases';
import { formatTiles } from '../lib/phrase/text/tileNotation';
import { createJatiTile } from '../lib/phrase/tiles';
import { selectDraftSequence } from './explorerPlayback';
import { selectDraftName } from './explorerSelectors';
import {
  draftEdited,
  draftTempoChanged,
  editUndone,
  selectDraft,
  tileMoved,
  tilesInserted,
} from './explorerSlice';
import { clearDraft, deleteTile, openPhrase, saveDraft, shiftTile } from './explorerThunks';
import { phraseLibrary } from './phrasesSlice';
import { playbackRequested } from './playbackSlice';
import { undoToast } from './toastsSlice';

async function createExplorer(text, fields) {
  const app = await createTestStore();
  const { dispatch, getState } = app.store;
  dispatch(openPhrase({ phrase: createPhraseFromText(text, fields) }));
  return {
    ...app,
    dispatch,
    getState,
    getKey: (index) => selectDraft(getState()).items[index].key,
    readTiles: () => formatTiles(selectDraft(getState()).items),
    undoLatestToast: () => dispatch(undoToast(getState().toasts.at(-1).id)),
    startPlayback() {
      dispatch(playbackRequested('explorer'));
      return waitForPendingPromises();
    },
  };
}

describe('editing', () => {
  test('ignores a 65th tile', async () => {
    const { dispatch, getState } = await createExplorer('4 x64');

    dispatch(tilesInserted({ tiles: [createJatiTile(3)] }));

    expect(selectDraft(getState()).items).toHaveLength(64);
  });

  test('gives a duplicated tile its own key', async () => {
    const { dispatch, getState, getKey, readTiles } = await createExplorer('5');
    dispatch(tilesInserted({ tiles: selectDraft(getState()).items }));

    dispatch(deleteTile(getKey(0)));

    expect(readTiles()).toBe('5');
  });

  test('moves a tile to the given index', async () => {
    const { dispatch, getKey, readTiles } = await createExplorer('3 | 4 | 5');

    dispatch(tileMoved({ key: getKey(0), index: 2 }));

    expect(readTiles()).toBe('4 | 5 | 3');
  });

  test('does not shift the first tile earlier', async () => {
    const { dispatch, getKey, readTiles } = await createExplorer('3 | 4 | 5');

    dispatch(shiftTile(getKey(0), -1));

    expect(readTiles()).toBe('3 | 4 | 5');
  });

  test('keeps the draft through a relaunch', async () => {
    const { storage, getState } = await createExplorer('5 | @3 tam , ,', { eduppuPulses: 2 });
    await waitForPendingPromises();

    const { store } = await createTestStore({ storage });

    expect(selectDraft(store.getState())).toEqual(selectDraft(getState()));
  });
});

describe('undo', () => {
  test('restores two deleted tiles to their positions', async () => {
    const { dispatch, getKey, readTiles, undoLatestToast } = await createExplorer('3 | 4 | 5');
    dispatch(deleteTile(getKey(1)));
    dispatch(deleteTile(getKey(0)));

    undoLatestToast();
    undoLatestToast();

    expect(readTiles()).toBe('3 | 4 | 5');
  });

  test('restores a deleted tile once when both the header and the toast undo it', async () => {
    const { dispatch, getKey, readTiles, undoLatestToast } = await createExplorer('3 | 4 | 5');
    dispatch(deleteTile(getKey(1)));

    dispatch(editUndone());
    undoLatestToast();

    expect(readTiles()).toBe('3 | 4 | 5');
  });

  test('restores a deleted tile after another was appended', async () => {
    const { dispatch, getKey, readTiles, undoLatestToast } = await createExplorer('3');
    dispatch(deleteTile(getKey(0)));
    dispatch(tilesInserted({ tiles: [createJatiTile(7)] }));

    undoLatestToast();

    expect(readTiles()).toBe('3 | 7');
  });

  test('restores the eduppu with a deleted nadai change', async () => {
    const { dispatch, getKey, getState, undoLatestToast } = await createExplorer('4 | @7 7', {
      eduppuPulses: 3,
    });
    dispatch(deleteTile(getKey(1)));

    undoLatestToast();

    expect(selectDraft(getState()).eduppuPulses).toBe(3);
  });

  test('restores a cleared draft with its start', async () => {
    const { dispatch, getState, undoLatestToast } = await createExplorer('5', {
      startOffsetPulses: 3,
    });
    const draft = selectDraft(getState());
    dispatch(clearDraft());

    undoLatestToast();

    expect(selectDraft(getState())).toEqual(draft);
  });

  test('restores unsaved work that an opened phrase replaced', async () => {
    const { dispatch, readTiles, undoLatestToast } = await createExplorer('3 | 4');
    dispatch(openPhrase({ phrase: createPhraseFromText('9') }));

    undoLatestToast();

    expect(readTiles()).toBe('3 | 4');
  });

  test('shows no toast when an opened phrase replaces saved work', async () => {
    const { dispatch, getState } = await createExplorer('3 | 4');
    dispatch(saveDraft('id-1', 'Mora'));

    dispatch(openPhrase({ phrase: createPhraseFromText('9') }));

    expect(getState().toasts.map((toast) => toast.message)).toEqual(['Saved “Mora”']);
  });

  test('reverts an edit and keeps a later tempo change', async () => {
    const { dispatch, getState } = await createExplorer('3');
    dispatch(draftEdited({ nadai: 7 }));
    dispatch(draftTempoChanged(100));

    dispatch(editUndone());

    expect(selectDraft(getState())).toMatchObject({ nadai: 4, tempoBpm: 100 });
  });
});

describe('saving', () => {
  test('stores palette tiles as { kind, units }', async () => {
    const { dispatch, getState } = await createExplorer('5 | (1)');

    dispatch(saveDraft('id-1', 'Mora'));

    expect(getState().phrases[0].items).toEqual([
      { kind: 'jati', units: 5 },
      { kind: 'rest', units: 1 },
    ]);
  });

  test('shows the new name of a renamed phrase in the draft', async () => {
    const { dispatch, getState } = await createExplorer('5');
    dispatch(saveDraft('id-1', 'Mora'));

    dispatch(phraseLibrary.renameRecord('id-1', 'Korvai'));

    expect(selectDraftName(getState())).toBe('Korvai');
  });
});

describe('playback', () => {
  test('plays one cycle of clicks before the phrase with hasCountIn', async () => {
    const { device, startPlayback } = await createExplorer('5', {
      hasCountIn: true,
      tempoBpm: 240,
    });

    await startPlayback();
    device.advanceClock(2.1);

    expect(device.getHits().find((hit) => hit.layer === 'voice').frameIndex).toBe(96_000);
  });

  test('keeps the sequence through a change of tempo and sound', async () => {
    const { dispatch, getState } = await createExplorer('5');
    const sequence = selectDraftSequence(getState());

    dispatch(draftTempoChanged(61));
    dispatch(draftEdited({ sound: 'tabla' }));

    expect(selectDraftSequence(getState())).toBe(sequence);
  });

  test('stops when the last tile is deleted', async () => {
    const { audioEngine, dispatch, getKey, startPlayback } = await createExplorer('5');
    await startPlayback();

    dispatch(deleteTile(getKey(0)));

    expect(audioEngine.getPlaybackStatus()).toBe('stopped');
  });

  test('stops when another phrase is opened', async () => {
    const { audioEngine, dispatch, startPlayback } = await createExplorer('5');
    await startPlayback();

    dispatch(openPhrase({ phrase: createPhraseFromText('9') }));

    expect(audioEngine.getPlaybackStatus()).toBe('stopped');
  });
});
