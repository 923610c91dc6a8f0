import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { LocationAccess } from '../../lib/services/recording';

/** The quick settings can switch location off while the app stays in the foreground, and no event reports it. */
const POLL_INTERVAL_MS = 2000;

interface LocationAccessState {
  /** Null until first read. */
  access: LocationAccess | null;
  setAccess(access: LocationAccess): void;
}

export const LocationAccessContext = createContext<LocationAccessState | null>(null);

export const useLocationAccess = (): LocationAccessState => use(LocationAccessContext)!;

/** Reads the access whenever the app enters the foreground, and repeatedly while `isPolling`. */
export function useLocationAccessMonitor(isPolling: boolean): LocationAccessState {
  const { location } = useServices();
  const [access, setAccess] = useState<LocationAccess | null>(null);

  useEffect(() => {
    function readAccess() {
      // A failed read keeps the previous value. Start reads again and shows its failure.
      if (AppState.currentState === 'active') location.getAccess().then(setAccess, () => undefined);
    }
    readAccess();
    const subscription = AppState.addEventListener('change', readAccess);
    const timer = isPolling ? setInterval(readAccess, POLL_INTERVAL_MS) : undefined;
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [location, isPolling]);

  return useMemo(() => ({ access, setAccess }), [access]);
}
