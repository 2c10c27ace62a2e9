import { formatLessonTitle } from '../lib/lessons/lessonLabels';
import { createLessonPhrase } from '../lib/lessons/lessonSequence';
import { DEFAULT_TRAINER_OPTIONS } from '../lib/trainer/trainerOptions';
import { i18n } from '../locales/i18n';
import { openPhrase } from './explorerThunks';
import { selectCurrentLesson, selectLessonTempo } from './lessonSlice';
import { playbackStopped } from './playbackSlice';
import { lessonMarked, lessonOpened } from './progressSlice';
import { replacePracticeSetup } from './replacePracticeSetup';

function selectLessonConfig(state) {
  return { ...selectCurrentLesson(state).config, tempoBpm: selectLessonTempo(state) };
}

const stopLessonPlayback = () => (dispatch, getState) => {
  if (getState().playback.source === 'lesson') dispatch(playbackStopped());
};

/** Makes `lessonId` the current lesson. Stops another lesson's playback, but no other source's. */
export const openLesson = (lessonId) => (dispatch, getState) => {
  if (lessonId !== selectCurrentLesson(getState()).id) dispatch(stopLessonPlayback());
  dispatch(lessonOpened({ lessonId, openedAt: new Date().toISOString() }));
};

export const completeLesson = () => (dispatch, getState) => {
  dispatch(stopLessonPlayback());
  dispatch(lessonMarked({ lessonId: selectCurrentLesson(getState()).id, done: true }));
};

/** Also resets the Trainer, whose nadai ladder would override the lesson's nadai. */
export const copyLessonToPractice = () => (dispatch, getState) => {
  const state = getState();
  const setup = { config: selectLessonConfig(state), trainer: DEFAULT_TRAINER_OPTIONS };
  const message = i18n.t('lessons.copiedToPractice', { lessonId: selectCurrentLesson(state).id });
  dispatch(stopLessonPlayback());
  dispatch(replacePracticeSetup(setup, message));
};

/** The current lesson must have a `cadence`. */
export const copyLessonToExplorer = () => (dispatch, getState) => {
  const state = getState();
  const lesson = selectCurrentLesson(state);
  const phrase = createLessonPhrase({ ...lesson, config: selectLessonConfig(state) });
  dispatch(stopLessonPlayback());
  dispatch(openPhrase({ phrase, name: formatLessonTitle(i18n.t, lesson) }));
};
