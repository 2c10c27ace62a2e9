import { z } from 'zod';
import { LESSONS } from './lessons';

export const lessonProgressSchema = z.object({
  lessonId: z.int().min(1).max(LESSONS.length),
  done: z.boolean(),
  lastOpenedAt: z.iso.datetime(),
});

export function findLessonProgress(records, lessonId) {
  return records.find((record) => record.lessonId === lessonId);
}

export function isLessonDone(records, lessonId) {
  return findLessonProgress(records, lessonId)?.done ?? false;
}

/** Returns the first lesson not done from `startLessonId` on, wrapping round to lesson 1, or null. */
export function findUnfinishedLesson(records, startLessonId) {
  const unfinishedLessons = LESSONS.filter(({ id }) => !isLessonDone(records, id));
  return unfinishedLessons.find(({ id }) => id >= startLessonId) ?? unfinishedLessons[0] ?? null;
}

/** Merges by `lessonId`. A current record is the later one, but a lesson done in either stays done. */
export function mergeProgress(storedRecords, currentRecords) {
  return [
    ...storedRecords.filter(({ lessonId }) => !findLessonProgress(currentRecords, lessonId)),
    ...currentRecords.map((record) => ({
      ...record,
      done: record.done || isLessonDone(storedRecords, record.lessonId),
    })),
  ];
}
