import type * as Linking from 'expo-linking';
import type * as Location from 'expo-location';
import { colors } from '@bikeskilog/core/look';
import type { LocationAccess, LocationService } from '../lib/services/recording';
import { LOCATION_TASK_NAME, toLocationFix } from './locationTask';

type LocationModule = Pick<
  typeof Location,
  | 'Accuracy'
  | 'ActivityType'
  | 'hasServicesEnabledAsync'
  | 'getForegroundPermissionsAsync'
  | 'getBackgroundPermissionsAsync'
  | 'requestForegroundPermissionsAsync'
  | 'requestBackgroundPermissionsAsync'
  | 'startLocationUpdatesAsync'
  | 'stopLocationUpdatesAsync'
  | 'hasStartedLocationUpdatesAsync'
  | 'watchPositionAsync'
>;

/** Deferred fixes exist only in memory, so this bounds what a crash loses. */
const BATCH_INTERVAL_MS = 3000;

export function createLocationService(
  location: LocationModule,
  linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>,
  platform: string,
): LocationService {
  const sampling = { accuracy: location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 };

  async function getAccess(): Promise<LocationAccess> {
    // iOS also reports the permission as denied while location is off, so the switch is checked first.
    if (!(await location.hasServicesEnabledAsync())) return 'servicesOff';
    const { granted, status, ios, android } = await location.getForegroundPermissionsAsync();
    if (!granted) return status === 'undetermined' ? 'undetermined' : 'denied';
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
    return (await location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
  }

  return {
    getAccess,

    async requestAccess() {
      await location.requestForegroundPermissionsAsync();
      return getAccess();
    },

    async requestBackgroundAccess() {
      await location.requestBackgroundPermissionsAsync();
      return getAccess();
    },

    openSettings: (access) =>
      access === 'servicesOff' && platform === 'android'
        ? linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : linking.openSettings(),

    // Starting a registered task renews its request, which Android drops if location was off at the time.
    startUpdates: () =>
      location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...sampling,
        deferredUpdatesInterval: BATCH_INTERVAL_MS,
        deferredUpdatesDistance: 0,
        // The native default is true, and iOS does not resume paused updates in the background.
        pausesUpdatesAutomatically: false,
        activityType: location.ActivityType.Fitness,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: 'Bike Ski Log is recording',
          notificationBody: 'Open the app to pause or stop.',
          notificationColor: colors.action,
          killServiceOnDestroy: false,
        },
      }),

    async stopUpdates() {
      // Stopping a task that is not registered throws.
      if (await location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },

    watchPosition(listener) {
      const subscription = location
        .watchPositionAsync({ ...sampling, mayShowUserSettingsDialog: false }, (position) =>
          listener(toLocationFix(position, platform)),
        )
        // It rejects only without access, which `getAccess` reports.
        .catch(() => null);
      return () => void subscription.then((active) => active?.remove());
    },
  };
}
