import type { LocationObject } from 'expo-location';
import type * as TaskManager from 'expo-task-manager';
import type { Recorder } from '../lib/recording/recorder';
import type { LocationFix } from '../lib/services/recording';

/** The system stores this name with the registered task, so it must not change between releases. */
export const LOCATION_TASK_NAME = 'bike-ski-log-location';

/** A less accurate altitude comes from Wi-Fi or from too few satellites. */
const MAX_ALTITUDE_ACCURACY_M = 50;

/** iOS marks an unknown altitude with an accuracy of at most 0. Android gives 0 for an unknown altitude or accuracy. */
function getAltitudeM({ altitude, altitudeAccuracy }: LocationObject['coords'], platform: string): number | null {
  const accuracyM = altitudeAccuracy ?? 0;
  const isKnown = platform === 'ios' ? accuracyM > 0 : altitude !== 0;
  return isKnown && accuracyM <= MAX_ALTITUDE_ACCURACY_M ? altitude : null;
}

export function toLocationFix({ timestamp, coords }: LocationObject, platform: string): LocationFix {
  const { latitude, longitude, accuracy, speed } = coords;
  return {
    timestampMs: timestamp,
    lat: latitude,
    lon: longitude,
    // iOS marks an invalid position with a negative accuracy.
    accuracyM: accuracy !== null && accuracy < 0 ? Infinity : accuracy,
    altitudeM: getAltitudeM(coords, platform),
    // An unknown speed is -1 on iOS and 0 on Android.
    speedMps: speed !== null && speed > 0 ? speed : null,
  };
}

/** Call at the top level of the entry file: the library unregisters a task that is undefined when its event arrives. */
export function defineLocationTask(
  taskManager: Pick<typeof TaskManager, 'defineTask'>,
  recorder: Pick<Recorder, 'addFixes'>,
  platform: string,
): void {
  taskManager.defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    // An event without locations is an error for lost signal or access. The Record screen detects both itself.
    if (data?.locations) await recorder.addFixes(data.locations.map((location) => toLocationFix(location, platform)));
  });
}
