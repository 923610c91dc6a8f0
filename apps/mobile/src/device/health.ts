import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { Sport } from '@bikeskilog/core/api';
import type { RawPoint } from '@bikeskilog/core/track';
import type { HealthStore, HealthWorkout } from '../lib/services/transfer';

type HealthKitModule = Pick<
  typeof HealthKit,
  | 'isHealthDataAvailable'
  | 'isProtectedDataAvailable'
  | 'queryWorkoutSamples'
  | 'queryWorkoutSamplesWithAnchor'
  | 'requestAuthorization'
  | 'subscribeToChanges'
>;

/** Keyed by HKWorkoutActivityType: cycling, handCycling, downhillSkiing and snowboarding. */
const SPORT_BY_ACTIVITY_TYPE: Partial<Record<number, Sport>> = { 13: 'ride', 74: 'ride', 61: 'ski', 67: 'snowboard' };
const PAUSE_EVENT_TYPE = 1;
const RESUME_EVENT_TYPE = 2;
const BATCH_SIZE = 10;

function extractPauses({ events = [], endDate }: HealthKit.WorkoutProxyTyped): HealthWorkout['pauses'] {
  return events
    .filter((event) => event.type === PAUSE_EVENT_TYPE)
    .map((pause) => {
      const resume = events.find((event) => event.type === RESUME_EVENT_TYPE && event.startDate >= pause.startDate);
      return { startMs: pause.startDate.getTime(), endMs: (resume?.startDate ?? endDate).getTime() };
    });
}

/** Core Location marks an invalid value with a negative speed or accuracy. */
function convertLocation(location: HealthKit.WorkoutRouteLocation): RawPoint {
  return {
    t: location.date.getTime() / 1000,
    lat: location.latitude,
    lon: location.longitude,
    ele: location.verticalAccuracy < 0 ? null : location.altitude,
    speed: location.speed < 0 ? undefined : location.speed,
    accuracyM: location.horizontalAccuracy < 0 ? Infinity : location.horizontalAccuracy,
  };
}

async function convertWorkout(workout: HealthKit.WorkoutProxyTyped, sport: Sport): Promise<HealthWorkout> {
  const routes = await workout.getWorkoutRoutes();
  return {
    uuid: workout.uuid,
    sport,
    isIndoor: Boolean(workout.metadata.HKIndoorWorkout),
    deviceName: workout.device?.name ?? null,
    startMs: workout.startDate.getTime(),
    endMs: workout.endDate.getTime(),
    durationSec: workout.duration.quantity,
    distanceM: workout.totalDistance?.quantity,
    climbM: workout.metadata.HKElevationAscended?.quantity,
    descentM: workout.metadata.HKElevationDescended?.quantity,
    pauses: extractPauses(workout),
    points: routes.flatMap((route) => route.locations.map(convertLocation)),
  };
}

/** Converts the rides and snow days among `proxies`, and releases every native proxy. */
async function convertWorkouts(proxies: readonly HealthKit.WorkoutProxyTyped[]): Promise<HealthWorkout[]> {
  try {
    const workouts: HealthWorkout[] = [];
    for (const proxy of proxies) {
      const sport = SPORT_BY_ACTIVITY_TYPE[proxy.workoutActivityType];
      if (sport) workouts.push(await convertWorkout(proxy, sport));
    }
    return workouts;
  } finally {
    for (const proxy of proxies) proxy.dispose();
  }
}

export function createHealthStore(healthKit: HealthKitModule): HealthStore | null {
  if (!healthKit.isHealthDataAvailable()) return null;
  return {
    isReadable: () => healthKit.isProtectedDataAvailable(),

    async requestAccess() {
      await healthKit.requestAuthorization({ toRead: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'] });
    },

    async readBatch(anchor) {
      const batch = await healthKit.queryWorkoutSamplesWithAnchor({ limit: BATCH_SIZE, anchor });
      if (batch.workouts.length === 0 && batch.deletedSamples.length === 0) return null;
      return { workouts: await convertWorkouts(batch.workouts), anchor: batch.newAnchor };
    },

    async findWorkout(uuid) {
      return (await convertWorkouts(await healthKit.queryWorkoutSamples({ limit: 1, filter: { uuid } }))).at(0);
    },

    subscribe(listener) {
      const subscription = healthKit.subscribeToChanges('HKWorkoutTypeIdentifier', listener);
      return () => void subscription.remove();
    },
  };
}
