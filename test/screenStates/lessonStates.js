import { callDevice, playFor, tapButton, tapMatch } from './steps';
import { storeProgress } from './storedValues';

function defineListState(doneCount, ...steps) {
  return {
    storedValues: storeProgress(doneCount),
    steps: [tapButton('home.lessons.label', { doneCount, lessonCount: 22 }), ...steps],
  };
}

function defineLessonState(lessonId, ...steps) {
  return defineListState(lessonId - 1, tapMatch('lessons.lessonNumber', { lessonId }), ...steps);
}

function scrollToCard(cardIndex) {
  return ({ page }) => page.getByTestId('lesson-card').nth(cardIndex).scrollIntoViewIfNeeded();
}

function defineCardState(lessonId, cardIndex) {
  return defineLessonState(lessonId, scrollToCard(cardIndex));
}

export const LESSON_STATES = {
  'lessons-none-done': defineListState(0),
  'lessons-some-done': defineListState(3),
  'lessons-most-done': defineListState(15),
  'lessons-all-done': defineListState(22),
  'lessons-glossary': defineListState(0, tapButton('lessons.glossary')),
  'lesson-first': defineLessonState(1),
  'lesson-hands-card': defineCardState(13, 1),
  'lesson-words-card': defineCardState(9, 0),
  'lesson-speeds-card': defineCardState(16, 0),
  'lesson-gap-card': defineCardState(8, 2),
  'lesson-equation-card': defineCardState(14, 2),
  'lesson-goal-card': defineCardState(3, 4),
  'lesson-goal-done': defineListState(
    3,
    tapMatch('lessons.lessonNumber', { lessonId: 3 }),
    scrollToCard(4),
  ),
  'lesson-text-card': defineCardState(12, 3),
  'lesson-playing': defineLessonState(6, playFor(5.1)),
  'lesson-two-lanes': defineLessonState(10, playFor(5.3)),
  'lesson-realigned': defineLessonState(10, playFor(32.3)),
  'lesson-your-turn': defineLessonState(
    3,
    tapMatch('lessons.listenAndRepeat', {}, 'switch'),
    playFor(9.1),
  ),
  'lesson-korvai': defineLessonState(22, playFor(4.1)),
  'lesson-paused': defineLessonState(2, playFor(1), callDevice('interrupt')),
  'lesson-done-sheet': defineLessonState(3, tapButton('lessons.markDone')),
  'lesson-last-done-sheet': defineLessonState(22, tapButton('lessons.markDone')),
};
