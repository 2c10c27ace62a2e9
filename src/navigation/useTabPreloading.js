import { useEffect } from 'react';
import { TAB_ROUTE_NAMES } from '../constants/routes';

// Leaves time for touches between two tabs.
const PRELOAD_INTERVAL_MS = 400;

/** Renders the other tabs one by one after launch, so that each opens without a wait. */
export function useTabPreloading(navigation) {
  useEffect(() => {
    const timeoutIds = TAB_ROUTE_NAMES.slice(1).map((routeName, index) =>
      setTimeout(() => navigation.preload(routeName), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, [navigation]);
}
