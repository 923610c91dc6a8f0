import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { deviceDay } from '@bikeskilog/core/format';
import { useAccount } from '../../hooks/useAccount';

/** The current day on this phone. A tab stays mounted for days, so it is read again on focus and on foregrounding. */
export function useToday(): string {
  const { clock } = useAccount();
  const [today, setToday] = useState(() => deviceDay(clock.now()));
  useFocusEffect(
    useCallback(() => {
      const updateToday = () => setToday(deviceDay(clock.now()));
      updateToday();
      const subscription = AppState.addEventListener('change', updateToday);
      return () => subscription.remove();
    }, [clock]),
  );
  return today;
}
