import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the app is in the foreground. */
export const useIsAppActive = (): boolean =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
