import lessons from '../../../data/lessons.json';

/** The curriculum, ordered by `id` from 1. docs/lessons.md describes the fields. */
export const LESSONS = lessons;

export const LESSON_GROUPS = [...new Set(lessons.map((lesson) => lesson.group))];

/** Returns the lesson with `lessonId`, or undefined past the last one. */
export function getLesson(lessonId) {
  return lessons[lessonId - 1];
}
