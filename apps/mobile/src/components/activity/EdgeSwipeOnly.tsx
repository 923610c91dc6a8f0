import { Stack } from 'expo-router';

const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Restricts the iOS back gesture to the screen's edge, so that it does not compete with scrubbing or panning. */
export function EdgeSwipeOnly() {
  return <Stack.Screen options={SCREEN_OPTIONS} />;
}
