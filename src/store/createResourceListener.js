/**
 * Returns a listener middleware entry that holds a resource while `selectIsActive(state)` is true.
 * `acquire(listenerApi)` returns the function that releases it.
 */
export function createResourceListener(selectIsActive, acquire) {
  return {
    predicate: (action, state, previousState) =>
      selectIsActive(state) && !selectIsActive(previousState),
    async effect(action, listenerApi) {
      const release = acquire(listenerApi);
      await listenerApi.condition((nextAction, state) => !selectIsActive(state));
      release();
    },
  };
}
