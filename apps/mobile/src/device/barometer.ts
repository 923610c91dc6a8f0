import type { Barometer } from 'expo-sensors';
import type { BarometerService } from '../lib/services/recording';

type BarometerModule = Pick<typeof Barometer, 'isAvailableAsync' | 'setUpdateInterval' | 'addListener'>;

const UPDATE_INTERVAL_MS = 1000;

/** Reads pressure on both platforms, because iOS resets its relative altitude at each subscription. */
export function createBarometerService(barometer: BarometerModule): BarometerService {
  async function subscribe(listener: (pressureHpa: number) => void) {
    if (!(await barometer.isAvailableAsync())) return null;
    barometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    return barometer.addListener(({ pressure }) => listener(pressure));
  }

  return {
    watchPressure(listener) {
      // Without readings, the recorder uses GPS altitude.
      const subscription = subscribe(listener).catch(() => null);
      return () => void subscription.then((active) => active?.remove());
    },
  };
}
