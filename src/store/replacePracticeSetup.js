import { practiceLoaded } from './practiceSlice';
import { toastShown } from './toastsSlice';
import { trainerLoaded } from './trainerSlice';

/** Loads `config` and the `trainer` options into Practice. Undo, beside `message`, restores both. */
export const replacePracticeSetup =
  ({ config, trainer }, message) =>
  (dispatch, getState) => {
    const undoActions = [practiceLoaded(getState().practice), trainerLoaded(getState().trainer)];
    dispatch(practiceLoaded(config));
    dispatch(trainerLoaded(trainer));
    dispatch(toastShown({ message, undoActions }));
  };
