import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';

/** The regular poll takes over after the last of these. */
const POLL_DELAYS_MS = [1000, 3000, 8000, 18_000];

/** Syncs a few times after `isUploaded` becomes true, while a server job times past rides on the new trail. */
export function usePollAfterUpload(isUploaded: boolean): void {
  const { sync } = useAccount();
  useEffect(() => {
    if (!isUploaded) return;
    const timers = POLL_DELAYS_MS.map((delayMs) => setTimeout(sync.soon, delayMs));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [isUploaded, sync]);
}
