import { startTransition, useEffect, useState } from 'react';

/**
 * Returns false on a component's first render, and true from the interruptible render that follows
 * it. A screen shows what is in view sooner if it mounts its other parts only once this is true.
 * Unlike useDeferredValue, it also defers within a render that is itself deferred.
 */
export function useDeferredMount() {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted;
}
