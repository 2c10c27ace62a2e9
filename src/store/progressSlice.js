import { createSlice } from '@reduxjs/toolkit';
import { getLesson } from '../lib/lessons/lessons';
import {
  findLessonProgress,
  findUnfinishedLesson,
  isLessonDone,
  lessonProgressSchema,
  mergeProgress,
} from '../lib/lessons/progress';
import { defineStoredList } from './persistence/defineStoredField';

export const progressSlice = createSlice({
  name: 'progress',
  /** One record per opened lesson, the most recently opened last, whatever the device's clock says. */
  initialState: [],
  reducers: {
    lessonOpened: (records, { payload: { lessonId, openedAt } }) => [
      ...records.filter((record) => record.lessonId !== lessonId),
      { lessonId, done: isLessonDone(records, lessonId), lastOpenedAt: openedAt },
    ],
    /** The lesson must have been opened. */
    lessonMarked(records, { payload: { lessonId, done } }) {
      findLessonProgress(records, lessonId).done = done;
    },
    progressLoaded: (records, { payload }) => payload,
  },
});

export const { lessonMarked, lessonOpened } = progressSlice.actions;

export const selectProgress = (state) => state.progress;

export function selectDoneLessonCount({ progress }) {
  return progress.filter((record) => record.done).length;
}

/** Returns the last opened lesson, or the next unfinished one once that is done. Null when all are. */
export function selectResumeLesson({ progress }) {
  return findUnfinishedLesson(progress, progress.at(-1)?.lessonId ?? 1);
}

export function selectLastOpenedLesson({ progress }) {
  return progress.length > 0 ? getLesson(progress.at(-1).lessonId) : null;
}

export const progressStoredField = defineStoredList({
  key: 'progress',
  idField: 'lessonId',
  recordSchema: lessonProgressSchema,
  selectValue: selectProgress,
  createLoadedAction: progressSlice.actions.progressLoaded,
  mergeValues: mergeProgress,
});
