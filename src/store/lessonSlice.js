import { createSelector, createSlice } from '@reduxjs/toolkit';
import { buildLessonSequence } from '../lib/lessons/lessonSequence';
import { getLesson } from '../lib/lessons/lessons';
import { clampNumber } from '../lib/numbers';
import { createTransport } from '../lib/sequence';
import { addRepeatTurns } from '../lib/trainer/trainerSequence';
import { lessonOpened } from './progressSlice';

function createPlayerState(lessonId) {
  return { lessonId, tempoBpm: getLesson(lessonId).config.tempoBpm, isListenAndRepeatOn: false };
}

/** The Lesson Player's own setup, separate from that of Practice. */
export const lessonSlice = createSlice({
  name: 'lesson',
  initialState: createPlayerState(1),
  reducers: {
    lessonTempoChanged(player, { payload: tempoBpm }) {
      const { tempoMin, tempoMax } = getLesson(player.lessonId);
      player.tempoBpm = clampNumber(tempoBpm, tempoMin, tempoMax);
    },
    listenAndRepeatToggled(player, { payload: isOn }) {
      player.isListenAndRepeatOn = isOn;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(lessonOpened, (player, { payload: { lessonId } }) =>
      lessonId === player.lessonId ? player : createPlayerState(lessonId),
    ),
});

export const { lessonTempoChanged, listenAndRepeatToggled } = lessonSlice.actions;

export const selectCurrentLesson = (state) => getLesson(state.lesson.lessonId);
export const selectLessonTempo = (state) => state.lesson.tempoBpm;
export const selectIsListenAndRepeatOn = (state) => state.lesson.isListenAndRepeatOn;

export const selectLessonSequence = createSelector(
  [selectCurrentLesson, selectIsListenAndRepeatOn],
  (lesson, isListenAndRepeatOn) => {
    const sequence = buildLessonSequence(lesson);
    return isListenAndRepeatOn
      ? addRepeatTurns(sequence, { cycleCount: lesson.turnCycles })
      : sequence;
  },
);

const selectLessonTransport = createSelector([selectLessonTempo], createTransport);

export function selectLessonPlaybackConfig(state) {
  const { sound, droneOn } = selectCurrentLesson(state).config;
  return {
    sequence: selectLessonSequence(state),
    transport: selectLessonTransport(state),
    sound,
    droneOn,
  };
}
