import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { auditionSlice } from './auditionSlice';
import { deviceListeners } from './deviceListeners';
import { explorerStopListener } from './explorerPlayback';
import { explorerSlice } from './explorerSlice';
import { lessonSlice } from './lessonSlice';
import { startPersistence } from './persistence/startPersistence';
import { storageSlice } from './persistence/storageSlice';
import { phraseLibrary } from './phrasesSlice';
import { playbackListeners } from './playbackListeners';
import {
  playbackEnded,
  playbackInterrupted,
  playbackSlice,
  samplesRequested,
} from './playbackSlice';
import { practiceSlice } from './practiceSlice';
import { presetLibrary } from './presetsSlice';
import { progressSlice } from './progressSlice';
import { settingsSlice } from './settingsSlice';
import { toastsSlice } from './toastsSlice';
import { trainerSlice } from './trainerSlice';

const reducer = combineSlices(
  auditionSlice,
  explorerSlice,
  lessonSlice,
  phraseLibrary.slice,
  playbackSlice,
  practiceSlice,
  presetLibrary.slice,
  progressSlice,
  settingsSlice,
  storageSlice,
  toastsSlice,
  trainerSlice,
);

const listeners = [...playbackListeners, ...deviceListeners, explorerStopListener];

/** Creates the store and starts loading. Thunks and listeners receive `services` as `extra`. */
export function createAppStore(services) {
  const listenerMiddleware = createListenerMiddleware({ extra: services });
  listeners.forEach((listener) => listenerMiddleware.startListening(listener));

  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk every saved record on each step of a slider drag.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });

  services.audioEngine.onInterruption(() => store.dispatch(playbackInterrupted()));
  services.audioEngine.onPlaybackEnd((event) => store.dispatch(playbackEnded(event)));
  store.dispatch(samplesRequested());
  store.dispatch(startPersistence());
  return store;
}
