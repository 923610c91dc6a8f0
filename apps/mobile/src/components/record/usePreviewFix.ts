import { useEffect, useState } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import type { LocationFix } from '../../lib/services/recording';
import { useLocationAccess } from './useLocationAccess';

/** The position before there is a track. Watching it also warms the receiver up for the first recorded fix. */
export function usePreviewFix(isEnabled: boolean): LocationFix | null {
  const { location } = useServices();
  const { access } = useLocationAccess();
  const isWatching = useIsAppActive() && isEnabled && (access === 'always' || access === 'whileInUse');
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (!isWatching) return;
    const unsubscribe = location.watchPosition(setFix);
    return () => {
      unsubscribe();
      setFix(null);
    };
  }, [location, isWatching]);

  return fix;
}
