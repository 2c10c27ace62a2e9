import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { deviceListeners } from './deviceListeners';
import { playbackListeners } from './playbackListeners';
import {
  playbackEnded,
  playbackInterrupted,
  playbackSlice,
  samplesRequested,
} from './playbackSlice';
import { practiceSlice } from './practiceSlice';
import { settingsSlice } from './settingsSlice';
import { trainerSlice } from './trainerSlice';

const reducer = combineSlices(playbackSlice, practiceSlice, settingsSlice, trainerSlice);

const listeners = [...playbackListeners, ...deviceListeners];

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
  return store;
}
