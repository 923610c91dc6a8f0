import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from './useAccount';

/** Imports and shops change the account at any time, and a sync with nothing new is one small request. */
const POLL_MS = 30_000;

/** Looks for news when the app comes to the front, at each new screen, and now and then while it is open. */
export function useKeepInSync(): void {
  const { sync, store } = useAccount();
  const pathname = usePathname();

  useEffect(() => sync.soon(), [sync, pathname]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') sync.soon();
    });
    const poll = setInterval(() => {
      // After a failure the sync comes back at its own pace.
      if (AppState.currentState === 'active' && !store.getState().sync.problem) sync.soon();
    }, POLL_MS);
    return () => {
      listener.remove();
      clearInterval(poll);
    };
  }, [sync, store]);
}
