import { useDeferredValue } from 'react';

/**
 * Returns false on a component's first render, and true from the interruptible render that follows
 * it. A screen shows what is in view sooner if it mounts its other parts only once this is true.
 */
export function useDeferredMount() {
  return useDeferredValue(true, false);
}
