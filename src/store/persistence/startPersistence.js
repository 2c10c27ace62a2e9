import { addListener, createAction, isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '../../locales/i18n';
import { toastShown } from '../toastsSlice';
import { createKeyPersistor } from './createKeyPersistor';
import {
  keyReadFailed,
  keySizeExceeded,
  keyWriteFailed,
  launchReadEnded,
  selectAreAllKeysReady,
  selectIsLaunchReadDone,
} from './storageSlice';
import { STORED_FIELDS } from './storedFields';

/** Repeats every failed read and write. */
export const storageRetryRequested = createAction('storage/retryRequested');

function showFailureToast(action, { dispatch, getState }) {
  // During launch the language is not applied yet; StorageNotice reports those failures.
  if (!selectIsLaunchReadDone(getState())) return;
  const message = i18n.t(
    keyReadFailed.match(action) ? 'storage.readFailed.toast' : 'storage.writeFailed.toast',
  );
  const isVisible = getState().toasts.some((toast) => toast.message === message);
  if (!isVisible) dispatch(toastShown({ message }));
}

const toastListeners = [
  { matcher: isAnyOf(keyReadFailed, keySizeExceeded, keyWriteFailed), effect: showFailureToast },
  {
    predicate: (action, state, previousState) =>
      selectAreAllKeysReady(state) && !selectAreAllKeysReady(previousState),
    effect: (action, { dispatch }) =>
      dispatch(toastShown({ message: i18n.t('storage.recovered') })),
  },
];

/** Reads every key of STORED_FIELDS once, and from then on writes each key that changes. */
export const startPersistence =
  () =>
  async (dispatch, getState, { storage }) => {
    const keys = new Set(STORED_FIELDS.map(({ key }) => key));
    const persistors = [...keys].map((key) => {
      const fields = STORED_FIELDS.filter((field) => field.key === key);
      return createKeyPersistor({ key, fields, storage, dispatch, getState });
    });

    for (const { hasFieldChanges, retryFailure, writeChanges } of persistors) {
      const predicate = (action, state, previousState) => hasFieldChanges(state, previousState);
      dispatch(addListener({ predicate, effect: writeChanges }));
      dispatch(addListener({ actionCreator: storageRetryRequested, effect: retryFailure }));
    }
    toastListeners.forEach((listener) => dispatch(addListener(listener)));

    await Promise.all(persistors.map((persistor) => persistor.readKey()));
    dispatch(launchReadEnded());
  };
