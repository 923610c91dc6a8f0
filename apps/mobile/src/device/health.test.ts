import { expect, test, vi } from 'vitest';
import { createHealthStore } from './health';

const LOCATION = {
  latitude: 46.1,
  longitude: 7.2,
  altitude: 1200,
  date: new Date(5000),
  speed: 3,
  horizontalAccuracy: 4,
  verticalAccuracy: 3,
};

function createProxy(overrides = {}) {
  return {
    uuid: 'A1B2',
    workoutActivityType: 13,
    startDate: new Date(0),
    endDate: new Date(600_000),
    duration: { quantity: 540.5, unit: 's' },
    metadata: {},
    getWorkoutRoutes: async () => [],
    dispose: vi.fn(),
    ...overrides,
  };
}

function createFakeHealthKit(workouts = [], deletedSamples = []) {
  return {
    isHealthDataAvailable: () => true,
    requestAuthorization: vi.fn(),
    queryWorkoutSamplesWithAnchor: async () => ({ workouts, deletedSamples, newAnchor: 'next' }),
  };
}

const readBatch = (...args) => createHealthStore(createFakeHealthKit(...args)).readBatch(undefined);

test('the store is null off iOS', () => {
  expect(createHealthStore({ isHealthDataAvailable: () => false })).toBeNull();
});

test('access is requested for reading workouts and routes only', async () => {
  const healthKit = createFakeHealthKit();
  await createHealthStore(healthKit).requestAccess();
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'],
  });
});

test('cycling, skiing and snowboarding are mapped and running is skipped', async () => {
  const { workouts } = await readBatch(
    [13, 37, 61, 67].map((workoutActivityType) => createProxy({ workoutActivityType })),
  );
  expect(workouts.map(({ sport }) => sport)).toEqual(['ride', 'ski', 'snowboard']);
});

test('a batch of deletions advances the anchor', async () => {
  expect(await readBatch([], [{ uuid: 'C3D4' }])).toEqual({ workouts: [], anchor: 'next' });
});

test('an empty batch is null', async () => {
  expect(await readBatch()).toBeNull();
});

test('negative speed and accuracy values are treated as invalid', async () => {
  const location = { ...LOCATION, speed: -1, horizontalAccuracy: -1, verticalAccuracy: -1 };
  const { workouts } = await readBatch([createProxy({ getWorkoutRoutes: async () => [{ locations: [location] }] })]);
  expect(workouts[0].points).toEqual([{ t: 5, lat: 46.1, lon: 7.2, ele: null, accuracyM: Infinity }]);
});

test('a pause lasts until the next resume event or the end of the workout', async () => {
  const events = [
    { type: 1, startDate: new Date(100_000) },
    { type: 2, startDate: new Date(160_000) },
    { type: 1, startDate: new Date(590_000) },
  ];
  expect((await readBatch([createProxy({ events })])).workouts[0].pauses).toEqual([
    { startMs: 100_000, endMs: 160_000 },
    { startMs: 590_000, endMs: 600_000 },
  ]);
});

test('every proxy is disposed when reading a route fails', async () => {
  const proxies = [createProxy({ getWorkoutRoutes: () => Promise.reject(new Error('locked')) }), createProxy()];
  await expect(readBatch(proxies)).rejects.toThrow('locked');
  expect(proxies.map(({ dispose }) => dispose.mock.calls.length)).toEqual([1, 1]);
});
