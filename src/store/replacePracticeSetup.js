import { practiceSetupReplaced, selectPracticeSetup } from './practiceSlice';
import { toastShown } from './toastsSlice';

/** Loads `config` and the `trainer` options into Practice. Undo, beside `message`, restores both. */
export const replacePracticeSetup =
  ({ config, trainer }, message) =>
  (dispatch, getState) => {
    const undoAction = practiceSetupReplaced(selectPracticeSetup(getState()));
    dispatch(practiceSetupReplaced({ config, trainer }));
    dispatch(toastShown({ message, undoAction }));
  };
