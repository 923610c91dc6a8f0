import { expect, test, vi } from 'vitest';
import { createLocationService } from './location';

const GRANTED = { granted: true, status: 'granted' };
const DENIED = { granted: false, status: 'denied' };

function createService({ isEnabled = true, foreground = GRANTED, background = GRANTED, platform = 'ios' } = {}) {
  const tasks = new Map();
  const subscription = { remove: vi.fn() };
  const linking = { openSettings: vi.fn(), sendIntent: vi.fn() };
  const module = {
    Accuracy: { BestForNavigation: 6 },
    ActivityType: { Fitness: 3 },
    hasServicesEnabledAsync: async () => isEnabled,
    getForegroundPermissionsAsync: async () => foreground,
    getBackgroundPermissionsAsync: async () => background,
    requestForegroundPermissionsAsync: vi.fn(),
    requestBackgroundPermissionsAsync: vi.fn(),
    startLocationUpdatesAsync: async (name, options) => void tasks.set(name, options),
    hasStartedLocationUpdatesAsync: async (name) => tasks.has(name),
    async stopLocationUpdatesAsync(name) {
      if (!tasks.delete(name)) throw new Error(`Task '${name}' not found`);
    },
    watchPositionAsync: async () => subscription,
  };
  return { service: createLocationService(module, linking, platform), module, linking, tasks, subscription };
}

test.each([
  ['always', {}],
  ['whileInUse', { background: DENIED }],
  ['approximate', { foreground: { ...GRANTED, ios: { scope: 'always', accuracy: 'reduced' } } }],
  ['approximate', { foreground: { ...GRANTED, android: { accuracy: 'coarse' } } }],
  ['denied', { foreground: DENIED }],
  ['undetermined', { foreground: { granted: false, status: 'undetermined' } }],
  ['servicesOff', { isEnabled: false, foreground: DENIED }],
])('access is %s for %j', async (expected, settings) => {
  expect(await createService(settings).service.getAccess()).toBe(expected);
});

test('requestAccess asks for the foreground permission only', async () => {
  const { service, module } = createService();
  await service.requestAccess();
  expect(module.requestForegroundPermissionsAsync).toHaveBeenCalledOnce();
  expect(module.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the task overrides each default that would break a recording', async () => {
  const { service, tasks } = createService();
  await service.startUpdates();
  expect([...tasks.values()]).toMatchObject([
    {
      accuracy: 6,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: 3,
      deferredUpdatesInterval: 3000,
      deferredUpdatesDistance: 0,
      foregroundService: { notificationTitle: 'Bike Ski Log is recording', killServiceOnDestroy: false },
    },
  ]);
});

test('stopUpdates can be repeated', async () => {
  const { service, tasks } = createService();
  await service.startUpdates();
  await service.stopUpdates();
  await service.stopUpdates();
  expect(tasks.size).toBe(0);
});

test('Android opens the system’s location page when location is off', async () => {
  const { service, linking } = createService({ platform: 'android' });
  await service.openSettings('servicesOff');
  expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('a denied permission opens the app’s settings page', async () => {
  const { service, linking } = createService({ platform: 'android' });
  await service.openSettings('denied');
  expect(linking.openSettings).toHaveBeenCalledOnce();
});

test('a position watch that is cancelled before it has started is still removed', async () => {
  const { service, subscription } = createService();
  const unsubscribe = service.watchPosition(vi.fn());
  unsubscribe();
  await expect.poll(() => subscription.remove).toHaveBeenCalledOnce();
});
