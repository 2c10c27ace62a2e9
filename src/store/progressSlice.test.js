import { createTestStore, waitForPendingPromises } from '../../test/createTestStore';
import { listIntegers } from '../lib/numbers';
import { completeLesson, openLesson } from './lessonThunks';
import { lessonMarked, selectDoneLessonCount, selectResumeLesson } from './progressSlice';

async function createStoreWithDoneLessons(lessonIds) {
  const testStore = await createTestStore();
  for (const lessonId of lessonIds) {
    testStore.store.dispatch(openLesson(lessonId));
    testStore.store.dispatch(completeLesson());
  }
  await waitForPendingPromises();
  return testStore;
}

test('keeps a lesson done when it is reopened', async () => {
  const { store } = await createStoreWithDoneLessons([3]);

  store.dispatch(openLesson(3));

  expect(selectDoneLessonCount(store.getState())).toBe(1);
});

test('takes a done mark back', async () => {
  const { store } = await createStoreWithDoneLessons([2, 3]);

  store.dispatch(lessonMarked({ lessonId: 3, done: false }));

  expect(selectDoneLessonCount(store.getState())).toBe(1);
});

describe('selectResumeLesson', () => {
  test.each([
    ['is lesson 1 on a fresh install', [], 1],
    ['follows the last done lesson', [9], 10],
    ['skips done lessons', [4, 5, 3], 6],
    ['wraps round to a skipped lesson', [1, 22], 2],
  ])('%s', async (name, doneLessonIds, expectedId) => {
    const { store } = await createStoreWithDoneLessons(doneLessonIds);

    expect(selectResumeLesson(store.getState()).id).toBe(expectedId);
  });

  test('is null when all lessons are done', async () => {
    const { store } = await createStoreWithDoneLessons(listIntegers(1, 23));

    expect(selectResumeLesson(store.getState())).toBeNull();
  });

  test('is the last opened lesson after a relaunch', async () => {
    const { store, storage } = await createTestStore();
    [7, 12, 7].forEach((lessonId) => store.dispatch(openLesson(lessonId)));
    await waitForPendingPromises();

    const { store: relaunchedStore } = await createTestStore({ storage });

    expect(selectResumeLesson(relaunchedStore.getState()).id).toBe(7);
  });
});
