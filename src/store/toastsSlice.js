import { createSlice, nanoid } from '@reduxjs/toolkit';

export const isUndoable = (toast) => toast.undoAction !== null;

export const toastsSlice = createSlice({
  name: 'toasts',
  /** `{ id, message, undoAction }`, oldest first. */
  initialState: [],
  reducers: {
    /** Toasts with an `undoAction` accumulate. Of the others, only the latest is kept. */
    toastShown: {
      prepare: ({ message, undoAction = null }) => ({
        payload: { id: nanoid(), message, undoAction },
      }),
      reducer: (toasts, { payload: toast }) =>
        isUndoable(toast) ? [...toasts, toast] : [...toasts.filter(isUndoable), toast],
    },
    toastDismissed: (toasts, { payload: id }) => toasts.filter((toast) => toast.id !== id),
  },
});

export const { toastDismissed, toastShown } = toastsSlice.actions;

/** Dispatches the `undoAction` of the toast `id`. Does nothing once the toast is dismissed. */
export const undoToast = (id) => (dispatch, getState) => {
  const undoAction = getState().toasts.find((toast) => toast.id === id)?.undoAction;
  dispatch(toastDismissed(id));
  if (undoAction) dispatch(undoAction);
};
