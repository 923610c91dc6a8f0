import { inTurn } from '../inTurn';
import type { Clock } from '../services/base';
import type { BarometerService, LocationService } from '../services/recording';
import { createPressureBuffer } from './barometer';

export interface SensorServices {
  clock: Clock;
  location: Pick<LocationService, 'startUpdates' | 'stopUpdates'>;
  barometer: BarometerService;
}

/** Switches location and the barometer. Its queue is its own, so that a slow platform call never delays a write. */
export function createSensors({ clock, location, barometer }: SensorServices) {
  const runSerially = inTurn();
  const pressureBuffer = createPressureBuffer();
  let unsubscribeBarometer: (() => void) | null = null;

  function setBarometerEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      unsubscribeBarometer ??= barometer.watchPressure((hpa) => pressureBuffer.addReading(clock.now(), hpa));
    } else {
      unsubscribeBarometer?.();
      unsubscribeBarometer = null;
    }
  }

  return {
    getPressureAltitudeM: pressureBuffer.getAltitudeM,
    setBarometerEnabled,

    setLocationEnabled: (isEnabled: boolean) =>
      runSerially(() => (isEnabled ? location.startUpdates() : location.stopUpdates())),

    /** Android ends the subscription without notice when it destroys the activity, although the process continues. */
    renewBarometerSubscription(): void {
      if (!unsubscribeBarometer) return;
      setBarometerEnabled(false);
      setBarometerEnabled(true);
    },
  };
}
