import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's back button. For a step that is not a route, where the button would leave the app. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
