import { createSelector, createSlice } from '@reduxjs/toolkit';

/** The statuses that the user is told about, most urgent first. */
const PROBLEM_STATUSES = ['readFailed', 'writeFailed', 'sizeExceeded', 'newerVersion'];

function createStatusReducer(status) {
  return (storage, { payload: { key } }) => {
    storage.statusesByKey[key] = status;
  };
}

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    isLaunchReadDone: false,
    /** `ready` or one of PROBLEM_STATUSES. A key has no entry until its first read ends. */
    statusesByKey: {},
    /** Keys that held invalid data, until the user acknowledges it. */
    damagedKeys: [],
  },
  reducers: {
    launchReadEnded(storage) {
      storage.isLaunchReadDone = true;
    },
    keyRead: createStatusReducer('ready'),
    keyWritten: createStatusReducer('ready'),
    keyReadFailed: createStatusReducer('readFailed'),
    keyWriteFailed: createStatusReducer('writeFailed'),
    keySizeExceeded: createStatusReducer('sizeExceeded'),
    newerVersionFound: createStatusReducer('newerVersion'),
    damageFound(storage, { payload: { key } }) {
      storage.damagedKeys.push(key);
    },
    damageAcknowledged(storage) {
      storage.damagedKeys = [];
    },
  },
});

export const {
  damageAcknowledged,
  damageFound,
  keyRead,
  keyReadFailed,
  keySizeExceeded,
  keyWriteFailed,
  keyWritten,
  launchReadEnded,
  newerVersionFound,
} = storageSlice.actions;

export const selectIsLaunchReadDone = (state) => state.storage.isLaunchReadDone;

export const selectKeyStatus = (state, key) => state.storage.statusesByKey[key];

/** False while a write could overwrite data that has not been loaded. */
export function selectIsKeyWritable(state, key) {
  return ['ready', 'writeFailed', 'sizeExceeded'].includes(selectKeyStatus(state, key));
}

export function selectAreAllKeysReady(state) {
  return Object.values(state.storage.statusesByKey).every((status) => status === 'ready');
}

/** Returns `{ type, keys }` to show to the user, or null. `type` is `damaged` or a key's status. */
export const selectStorageProblem = createSelector(
  [(state) => state.storage],
  ({ statusesByKey, damagedKeys }) => {
    const statusProblems = PROBLEM_STATUSES.map((status) => ({
      type: status,
      keys: Object.keys(statusesByKey).filter((key) => statusesByKey[key] === status),
    }));
    // Damage is first because it is reported once, while the other problems stay until solved.
    const problems = [{ type: 'damaged', keys: damagedKeys }, ...statusProblems];
    return problems.find((problem) => problem.keys.length > 0) ?? null;
  },
);
