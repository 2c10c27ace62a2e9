import { createTestStore, waitForPendingPromises } from '../../test/createTestStore';
import { selectDraft } from './explorerSlice';
import { lessonTempoChanged } from './lessonSlice';
import {
  completeLesson,
  copyLessonToExplorer,
  copyLessonToPractice,
  openLesson,
} from './lessonThunks';
import { playbackRequested, selectPlayingSource } from './playbackSlice';
import { practiceChanged } from './practiceSlice';
import { undoToast } from './toastsSlice';
import { trainerOptionChanged } from './trainerSlice';

let store;

beforeEach(async () => {
  ({ store } = await createTestStore());
  store.dispatch(practiceChanged({ talaId: 'misraChapu', tempoBpm: 84 }));
  store.dispatch(trainerOptionChanged({ name: 'nadaiLadder', changes: { isOn: true } }));
  store.dispatch(openLesson(14));
  store.dispatch(lessonTempoChanged(70));
});

async function startPlayback(source) {
  store.dispatch(playbackRequested(source));
  await waitForPendingPromises();
}

describe('openLesson', () => {
  test('leaves the Practice setup alone', () => {
    expect(store.getState().practice).toMatchObject({ talaId: 'misraChapu', tempoBpm: 84 });
  });

  test.each([
    ['stops another lesson', 'lesson', 15, null],
    ['keeps the same lesson playing', 'lesson', 14, 'lesson'],
    ['keeps Practice playing', 'practice', 15, 'practice'],
  ])('%s', async (name, source, lessonId, expectedSource) => {
    await startPlayback(source);

    store.dispatch(openLesson(lessonId));

    expect(selectPlayingSource(store.getState())).toBe(expectedSource);
  });
});

test('completeLesson stops the lesson', async () => {
  await startPlayback('lesson');

  store.dispatch(completeLesson());

  expect(selectPlayingSource(store.getState())).toBeNull();
});

describe('copyLessonToPractice', () => {
  beforeEach(() => store.dispatch(copyLessonToPractice()));

  test('copies the config at the chosen tempo', () => {
    expect(store.getState().practice).toMatchObject({
      talaId: 'rupakam',
      nadai: 5,
      phraseLength: 5,
      tempoBpm: 70,
    });
  });

  test('switches the nadai ladder off', () => {
    expect(store.getState().trainer.nadaiLadder.isOn).toBe(false);
  });

  test('can be undone', () => {
    store.dispatch(undoToast(store.getState().toasts.at(-1).id));

    expect(store.getState()).toMatchObject({
      practice: { talaId: 'misraChapu', tempoBpm: 84 },
      trainer: { nadaiLadder: { isOn: true } },
    });
  });
});

test('copyLessonToExplorer opens the cadence without its landing cycle', () => {
  store.dispatch(openLesson(21));

  store.dispatch(copyLessonToExplorer());

  const tiles = selectDraft(store.getState()).items;
  expect(tiles.map((tile) => tile.units)).toEqual([4, 4, 4, 1, 5, 2, 5, 2, 5]);
});
