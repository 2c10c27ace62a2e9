import { createSlice, nanoid } from '@reduxjs/toolkit';

export const isUndoable = (toast) => toast.undoActions.length > 0;

export const toastsSlice = createSlice({
  name: 'toasts',
  /** `{ id, message, undoActions }`, oldest first. */
  initialState: [],
  reducers: {
    /** Toasts with `undoActions` accumulate. Of the others, only the latest is kept. */
    toastShown: {
      prepare: ({ message, undoActions = [] }) => ({
        payload: { id: nanoid(), message, undoActions },
      }),
      reducer: (toasts, { payload: toast }) =>
        isUndoable(toast) ? [...toasts, toast] : [...toasts.filter(isUndoable), toast],
    },
    toastDismissed: (toasts, { payload: id }) => toasts.filter((toast) => toast.id !== id),
  },
});

export const { toastDismissed, toastShown } = toastsSlice.actions;

/** Dispatches the `undoActions` of the toast `id`. Does nothing once the toast is dismissed. */
export const undoToast = (id) => (dispatch, getState) => {
  const undoActions = getState().toasts.find((toast) => toast.id === id)?.undoActions ?? [];
  dispatch(toastDismissed(id));
  undoActions.forEach((action) => dispatch(action));
};
